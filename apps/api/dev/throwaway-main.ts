import { once } from 'node:events';
import { startThrowawayRelay } from './throwaway-relay';

// Prints its address, and serves until its standard input closes.
// Its argument is how many milliseconds its clock runs ahead.
const startTs = Date.now() + Number(process.argv[2]);
const relay = await startThrowawayRelay({ startTs, hasSampleTown: true });
console.log(relay.url);
await once(process.stdin.resume(), 'end');
await relay.dispose();
