import { limitsOf, type Subscription, type TierLimits } from '@homeport/shared';
import { eq } from 'drizzle-orm';
import type { Queryable } from './database';
import { subscriptions } from './schema/subscriptions';

export async function findSubscription(
  db: Queryable,
  circleId: string,
): Promise<Subscription | null> {
  const { payerMemberId, productId, expiresAt, status, willRenew } = subscriptions;
  const [subscription] = await db
    .select({ payerMemberId, productId, expiresAt, status, willRenew })
    .from(subscriptions)
    .where(eq(subscriptions.circleId, circleId));
  return subscription ?? null;
}

export async function findLimits(
  db: Queryable,
  circleId: string,
  now: number,
): Promise<TierLimits> {
  return limitsOf(await findSubscription(db, circleId), now);
}
