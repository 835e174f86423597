import { MINUTE_MS, Refusal, tierOf } from '@homeport/shared';
import { eq, lte, or } from 'drizzle-orm';
import type { LockedByMember } from './circle-lock';
import { checkouts } from './schema/subscriptions';
import { findSubscription } from './subscriptions';

const CHECKOUT_LIFE_MS = 15 * MINUTE_MS;

/** Lets one member go on to pay, and only for a circle that has no subscription. */
export async function startCheckout({ tx, circle, me, now }: LockedByMember): Promise<void> {
  if (tierOf(await findSubscription(tx, circle.id), now) === 'pro') {
    throw new Refusal('already_subscribed');
  }

  const mine = { memberId: me.id, expiresAt: now + CHECKOUT_LIFE_MS };
  const taken = await tx
    .insert(checkouts)
    .values({ ...mine, circleId: circle.id })
    .onConflictDoUpdate({
      target: checkouts.circleId,
      set: mine,
      setWhere: or(eq(checkouts.memberId, me.id), lte(checkouts.expiresAt, now)),
    });
  if (taken.rowCount === 0) {
    throw new Refusal(
      'already_subscribed',
      'Someone else in this circle is subscribing right now.',
    );
  }
}

export async function prolongCheckout({ tx, me, now }: LockedByMember): Promise<void> {
  await tx
    .update(checkouts)
    .set({ expiresAt: now + CHECKOUT_LIFE_MS })
    .where(eq(checkouts.memberId, me.id));
}

export async function endCheckout({ tx, me }: LockedByMember): Promise<void> {
  await tx.delete(checkouts).where(eq(checkouts.memberId, me.id));
}
