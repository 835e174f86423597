import { MAX_HOLDS_PER_MEMBER, Refusal, type ActOf, type AwaitedArrival } from '@homeport/shared';
import { and, eq, type SQL } from 'drizzle-orm';
import type { LockedByMember, LockedCircle } from './circle-lock';
import { requireKnownKey } from './key-version';
import { hasRecord } from './record-log';
import { holds } from './schema/holds';
import { findLimits } from './subscriptions';

export type HoldRow = typeof holds.$inferSelect;

interface HoldChange {
  id: string;
  envelope: string;
  isCancelled: boolean;
  delayMs: number;
  arrival?: AwaitedArrival;
}

export function theHold(circleId: string, id: string): SQL | undefined {
  return and(eq(holds.circleId, circleId), eq(holds.id, id));
}

/** Holds an alert, or replaces the one held under its id. */
export async function putHold(
  locked: LockedByMember,
  { alert, delayMs, arrival }: ActOf<'hold.put'>,
): Promise<void> {
  const { tx, circle, now } = locked;
  requireKnownKey(alert.envelope, circle.keyVersion);
  if (arrival && !(await findLimits(tx, circle.id, now)).arriveBy) {
    throw new Refusal('needs_subscription');
  }
  await changeHold(locked, { ...alert, isCancelled: false, delayMs, arrival });
}

export async function cancelHold(
  locked: LockedByMember,
  { alertId, delayMs, arrival }: ActOf<'hold.cancel'>,
): Promise<void> {
  await changeHold(locked, { id: alertId, envelope: '', isCancelled: true, delayMs, arrival });
}

async function changeHold(locked: LockedByMember, change: HoldChange): Promise<void> {
  const { tx, circle, me, now } = locked;
  const { id, envelope, isCancelled, delayMs, arrival } = change;
  const [held] = await tx.select().from(holds).where(theHold(circle.id, id));
  if (held?.isCancelled || (await hasRecord(locked, id))) return;

  const values = { senderId: me.id, envelope, isCancelled, dueTs: now + delayMs };
  if (held) {
    // Any phone may top up an arrive-by alert. A crash or walk alert is its sender's alone.
    if (held.placeId === null && held.senderId !== me.id) throw new Refusal('not_allowed');
    await tx.update(holds).set(values).where(theHold(circle.id, id));
    return;
  }

  if (arrival && !locked.members.some((member) => member.id === arrival.memberId)) return;
  if ((await tx.$count(holds, eq(holds.senderId, me.id))) >= holdLimit(arrival)) {
    throw new Refusal('too_many_holds');
  }
  await tx.insert(holds).values({
    ...values,
    id,
    circleId: circle.id,
    placeId: arrival?.placeId,
    awaitedMemberId: arrival?.memberId,
  });
}

/** Arrive-by alerts may take only half of the room, so that they never crowd out a crash alert. */
function holdLimit(arrival: AwaitedArrival | undefined): number {
  return arrival ? MAX_HOLDS_PER_MEMBER / 2 : MAX_HOLDS_PER_MEMBER;
}

export async function deleteHoldsOfPlace(
  { tx, circle }: LockedCircle,
  placeId: string,
): Promise<void> {
  await tx.delete(holds).where(and(eq(holds.circleId, circle.id), eq(holds.placeId, placeId)));
}
