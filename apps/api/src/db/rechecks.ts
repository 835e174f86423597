import { isDeepStrictEqual } from 'node:util';
import { ReceiptVerdict } from '@homeport/shared';
import { and, asc, eq, inArray, lte } from 'drizzle-orm';
import { recheckTime, SOONEST_RECHECK_MS } from '../billing/recheck-time';
import type { Database } from './database';
import { publish } from './news';
import { subscriptions } from './schema/subscriptions';

const RECHECKS_AT_ONCE = 10;

export type Recheck = typeof subscriptions.$inferSelect & { claimedUntil: number };

/** No two instances get the same rows, and those of an instance that dies come due again. */
export async function claimDueRechecks(db: Database, now: number): Promise<Recheck[]> {
  const claimedUntil = now + SOONEST_RECHECK_MS;
  const due = db
    .select({ circleId: subscriptions.circleId })
    .from(subscriptions)
    .where(lte(subscriptions.recheckAt, now))
    .orderBy(asc(subscriptions.recheckAt))
    .limit(RECHECKS_AT_ONCE)
    .for('update', { skipLocked: true });
  const claimed = await db
    .update(subscriptions)
    .set({ recheckAt: claimedUntil })
    .where(inArray(subscriptions.circleId, due))
    .returning();
  return claimed.map((row) => ({ ...row, claimedUntil }));
}

/** Does nothing if a phone has brought a newer verdict, or another purchase, since the claim. */
export function saveRecheck(
  db: Database,
  claimed: Recheck,
  verdict: ReceiptVerdict,
  now: number,
): Promise<void> {
  const { circleId, claimedUntil } = claimed;
  const hasChanged = !isDeepStrictEqual(verdict, ReceiptVerdict.parse(claimed));
  return db.transaction(async (tx) => {
    await tx
      .update(subscriptions)
      .set({ ...verdict, recheckAt: recheckTime(verdict, now) })
      .where(and(eq(subscriptions.circleId, circleId), eq(subscriptions.recheckAt, claimedUntil)));
    if (hasChanged) await publish(tx, { kind: 'change', circleId });
  });
}
