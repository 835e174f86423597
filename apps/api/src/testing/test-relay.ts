import { afterAll, beforeAll } from 'vitest';
import { startInstance, startThrowawayRelay } from '../../dev/throwaway-relay';
import { openDatabaseLine } from './database-line';

/** The real server, on a throwaway database, for the length of one test file. */
export function createTestRelay(options) {
  const relay = {};
  beforeAll(async () => void Object.assign(relay, await startThrowawayRelay(options)));
  afterAll(() => relay.dispose?.());
  return relay;
}

/** Another instance on the first one's database, which it reaches over a line that can fail. */
export function createSecondInstance(first) {
  const second = {};
  beforeAll(async () => {
    const line = await openDatabaseLine(first.databaseUrl);
    Object.assign(second, await startInstance(line.url), { line });
  });
  afterAll(async () => {
    await second.dispose?.();
    second.line?.close();
  });
  return second;
}
