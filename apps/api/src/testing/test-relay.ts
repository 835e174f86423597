import { DAY_MS } from '@homeport/shared';
import { afterAll, beforeAll } from 'vitest';
import { startInstance, startThrowawayRelay } from '../../dev/throwaway-relay';
import { subscriptions } from '../db/schema/subscriptions';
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

/** Makes a circle paid, with no store involved. */
export async function subscribe({ parts, clock }, { circleId, clients }, days = 60) {
  await parts.db.insert(subscriptions).values({
    circleId,
    payerMemberId: clients[0].memberId,
    productId: 'homeport.yearly',
    expiresAt: clock.now() + days * DAY_MS,
    status: 'active',
  });
}
