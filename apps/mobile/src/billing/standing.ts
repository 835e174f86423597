import { DAY_MS, tierOf, type Subscription } from '@homeport/shared';
import type { Circle } from '../circles/circle';
import type { Order } from './receipts';

/** Neither store says when a pending purchase is declined, and neither waits longer than this. */
const PENDING_FOR_MS = 3 * DAY_MS;

export type Standing = 'renewing' | 'ending' | 'grace' | 'ended';

export function standingOf(subscription: Subscription, now: number): Standing {
  if (tierOf(subscription, now) === 'free') return 'ended';
  if (subscription.status === 'grace') return 'grace';
  return subscription.willRenew ? 'renewing' : 'ending';
}

export function describeStanding(subscription: Subscription, now: number): string {
  const date = new Date(subscription.expiresAt).toLocaleDateString(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  switch (standingOf(subscription, now)) {
    case 'renewing':
      return `Renews ${date}`;
    case 'ending':
      return `Ends ${date}`;
    case 'grace':
      return `Payment needed by ${date}`;
    case 'ended':
      return `Ended ${date}`;
  }
}

export type OrderStage = 'pending' | 'confirming' | 'refused';

/** How far this phone's purchase for a circle has come, if there is anything to say of it. */
export function stageOf(
  order: Order | undefined,
  circle: Circle,
  now: number,
): OrderStage | undefined {
  if (order?.circleId !== circle.id) return undefined;
  const { subscription, myId } = circle;
  if (order.refusal) return 'refused';
  if (subscription?.payerMemberId === myId && tierOf(subscription, now) === 'pro') return undefined;
  if (order.receipt) return 'confirming';
  return now < (order.pendingSinceTs ?? 0) + PENDING_FOR_MS ? 'pending' : undefined;
}
