import { once } from 'node:events';
import { startThrowawayRelay } from './throwaway-relay';

// Prints its address, and serves until its standard input closes.
const relay = await startThrowawayRelay({ startTs: Date.now(), hasSampleTown: true });
console.log(relay.url);
await once(process.stdin.resume(), 'end');
await relay.dispose();
