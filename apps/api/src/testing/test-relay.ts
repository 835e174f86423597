import { afterAll, beforeAll } from 'vitest';
import { startThrowawayRelay } from '../../dev/throwaway-relay';

/** The real server, on a throwaway database, for the length of one test file. */
export function createTestRelay(options) {
  const relay = {};
  beforeAll(async () => void Object.assign(relay, await startThrowawayRelay(options)));
  afterAll(() => relay.dispose?.());
  return relay;
}
