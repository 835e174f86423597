import { limitsOf, type Subscription, type TierLimits } from '@homeport/shared';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from './database';
import { prepared } from './prepared';
import { subscriptions } from './schema/subscriptions';

const { payerMemberId, productId, expiresAt, status, willRenew } = subscriptions;
const subscriptionOfCircle = prepared('subscription', (db) =>
  db
    .select({ payerMemberId, productId, expiresAt, status, willRenew })
    .from(subscriptions)
    .where(eq(subscriptions.circleId, sql.placeholder('circleId'))),
);

export async function findSubscription(
  db: Queryable,
  circleId: string,
): Promise<Subscription | null> {
  const [subscription] = await subscriptionOfCircle(db).execute({ circleId });
  return subscription ?? null;
}

export async function findLimits(
  db: Queryable,
  circleId: string,
  now: number,
): Promise<TierLimits> {
  return limitsOf(await findSubscription(db, circleId), now);
}
