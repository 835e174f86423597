import { DAY_MS, DAYS_BETWEEN_MOVES, Refusal, tierOf, type Receipt } from '@homeport/shared';
import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { recheckTime } from '../billing/recheck-time';
import type { Purchase } from '../billing/verifier';
import { endCheckout } from './checkouts';
import type { LockedByMember } from './circle-lock';
import { publish } from './news';
import { subscriptions } from './schema/subscriptions';
import { findSubscription } from './subscriptions';

interface Claim {
  receipt: Receipt;
  purchase: Purchase;
  mayMove: boolean;
}

interface Handover {
  fromCircleId: string;
  movedAt: number | null;
}

/** Sets the circle's tier from a verified purchase, and makes the caller its payer. */
export async function applyPurchase(locked: LockedByMember, claim: Claim): Promise<void> {
  const { tx, circle, me, now } = locked;
  const { receipt, purchase } = claim;
  // Two circles may claim one purchase at once, before it has any row to lock.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${purchase.id}, 0))`);
  await publish(tx, { kind: 'change', circleId: circle.id });

  const ofCircle = eq(subscriptions.circleId, circle.id);
  const checked = { ...purchase.verdict, recheckAt: recheckTime(purchase.verdict, now) };
  if (purchase.verdict.status === 'expired') {
    await tx
      .update(subscriptions)
      .set(checked)
      .where(and(ofCircle, eq(subscriptions.purchaseId, purchase.id)));
    return;
  }

  const paid = { ...checked, receipt, purchaseId: purchase.id, payerMemberId: me.id };
  await endCheckout(locked);
  const renewed = await tx
    .update(subscriptions)
    .set(paid)
    .where(and(ofCircle, ofPurchase(purchase)));
  if (renewed.rowCount === 1) return;

  if (tierOf(await findSubscription(tx, circle.id), now) === 'pro') {
    throw new Refusal('already_subscribed');
  }
  const handover = await takeFromOtherCircle(locked, claim);
  const row = { ...paid, movedAt: handover?.movedAt ?? null };
  await tx
    .insert(subscriptions)
    .values({ ...row, circleId: circle.id })
    .onConflictDoUpdate({ target: subscriptions.circleId, set: row });
  if (handover) await publish(tx, { kind: 'change', circleId: handover.fromCircleId });
}

function ofPurchase({ id, replacesId = id }: Purchase): SQL {
  return inArray(subscriptions.purchaseId, [id, replacesId]);
}

async function takeFromOtherCircle(
  { tx, circle, now }: LockedByMember,
  { purchase, mayMove }: Claim,
): Promise<Handover | undefined> {
  const elsewhere = and(ofPurchase(purchase), ne(subscriptions.circleId, circle.id));
  const [other] = await tx.select().from(subscriptions).where(elsewhere).for('update');
  if (!other) return undefined;

  const isInUse = tierOf(other, now) === 'pro';
  if (isInUse && !mayMove) throw new Refusal('receipt_in_use');
  if (isInUse && other.movedAt !== null && now < other.movedAt + DAYS_BETWEEN_MOVES * DAY_MS) {
    throw new Refusal('not_allowed', `A subscription can move once in ${DAYS_BETWEEN_MOVES} days.`);
  }

  await tx
    .update(subscriptions)
    .set({
      status: 'expired',
      expiresAt: Math.min(other.expiresAt, now),
      willRenew: false,
      purchaseId: null,
      receipt: null,
      recheckAt: null,
    })
    .where(elsewhere);
  return { fromCircleId: other.circleId, movedAt: isInUse ? now : other.movedAt };
}
