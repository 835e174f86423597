import { sharingStateOf, type NewRecord, type Subject } from '@homeport/shared';
import { and, asc, eq, isNull, lte, type SQL } from 'drizzle-orm';
import { lockCircle, type LockedCircle } from './circle-lock';
import type { Database, Transaction } from './database';
import { theHold, type HoldRow } from './holds';
import { publish } from './news';
import { queuePushes } from './push-jobs';
import { appendRecord, readPlaceIds } from './record-log';
import { readRoster } from './rosters';
import { circles } from './schema/circles';
import { holds } from './schema/holds';
import { findLimits } from './subscriptions';

/** Settles one hold that is due. False if none is. No two instances settle the same. */
export function settleDueHold(db: Database, now: number): Promise<boolean> {
  return db.transaction(async (tx) => {
    const isDue = lte(holds.dueTs, now);
    // Every family's arrive-by falls on the same few minutes, and no crash may wait behind them.
    const due =
      (await claimMostOverdue(tx, and(isDue, isNull(holds.awaitedMemberId)))) ??
      (await claimMostOverdue(tx, isDue));
    if (!due) return false;

    const { circleId, id } = due;
    const locked = await lockCircle(tx, circleId, now);
    const [hold] = await tx
      .delete(holds)
      .where(and(theHold(circleId, id), isDue))
      .returning();
    if (hold && (await shouldRelease(locked, hold))) await release(locked, hold);
    return true;
  });
}

/** The claim is on the circle's row, which every other change to a hold also locks first. */
async function claimMostOverdue(
  tx: Transaction,
  where: SQL | undefined,
): Promise<Pick<HoldRow, 'circleId' | 'id'> | undefined> {
  const [due] = await tx
    .select({ circleId: holds.circleId, id: holds.id })
    .from(holds)
    .innerJoin(circles, eq(circles.id, holds.circleId))
    .where(where)
    .orderBy(asc(holds.dueTs))
    .limit(1)
    .for('update', { of: circles, skipLocked: true });
  return due;
}

async function release(locked: LockedCircle, hold: HoldRow): Promise<void> {
  const { id, envelope, placeId, senderId } = hold;
  // A late arrival is news, where a crash or a silent walker stays open until someone ends it.
  const subject: Subject | undefined = placeId ? undefined : { id, effect: 'set' };
  const alert: NewRecord = { id, type: 'alert', envelope, subject };
  const appended = await appendRecord(locked, senderId, alert);
  if (!appended) return;
  // The phone that left the alert is pushed too: it may have been asleep for days.
  await queuePushes(locked, { ...alert, push: 'high' });
  await publish(locked.tx, { kind: 'record', circleId: locked.circle.id, appended });
}

async function shouldRelease({ tx, circle, now }: LockedCircle, hold: HoldRow): Promise<boolean> {
  if (hold.isCancelled) return false;
  if (!hold.awaitedMemberId) return true;

  const roster = await readRoster(tx, circle.id);
  const awaited = roster.find((seat) => seat.id === hold.awaitedMemberId);
  if (!awaited || sharingStateOf(awaited, now) === 'paused') return false;
  // A phone that was offline may have sent the hold after its place was deleted.
  if (!(await readPlaceIds(tx, circle.id)).includes(hold.placeId)) return false;
  return (await findLimits(tx, circle.id, now)).arriveBy;
}
