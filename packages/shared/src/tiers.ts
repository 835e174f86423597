import { z } from 'zod';
import { DAY_MS } from './time';
import { Id, Timestamp } from './wire/fields';

export type Tier = 'free' | 'pro';

export interface TierLimits {
  members: number;
  places: number;
  historyDays: number;
  arriveBy: boolean;
  photos: boolean;
  drivingReports: boolean;
  customLook: boolean;
}

export const TIER_LIMITS: Record<Tier, TierLimits> = {
  free: {
    members: 6,
    places: 2,
    historyDays: 1,
    arriveBy: false,
    photos: false,
    drivingReports: false,
    customLook: false,
  },
  pro: {
    members: 12,
    places: 20,
    historyDays: 30,
    arriveBy: true,
    photos: true,
    drivingReports: true,
    customLook: true,
  },
};

export const Subscription = z.object({
  payerMemberId: Id,
  productId: z.string(),
  /** The end of the paid period or, during grace, the end of grace. */
  expiresAt: Timestamp,
  status: z.enum(['active', 'grace', 'expired']),
  willRenew: z.boolean(),
});
export type Subscription = z.infer<typeof Subscription>;

/** A store renews at the last moment, and the news takes time to reach the server and each phone. */
const RENEWAL_LEEWAY_MS = DAY_MS;

export function tierOf(subscription: Subscription | null, now: number): Tier {
  if (!subscription || subscription.status === 'expired') return 'free';
  const leewayMs = subscription.willRenew ? RENEWAL_LEEWAY_MS : 0;
  return now < subscription.expiresAt + leewayMs ? 'pro' : 'free';
}

export function limitsOf(subscription: Subscription | null, now: number): TierLimits {
  return TIER_LIMITS[tierOf(subscription, now)];
}

export function historyStartTs(subscription: Subscription | null, now: number): number {
  return now - limitsOf(subscription, now).historyDays * DAY_MS;
}

const LATE_RENEWAL_MS = 7 * DAY_MS;

/** What daily deletion spares. Paid history outlasts its subscription, in case of a late renewal. */
export function historyKeptFromTs(subscription: Subscription | null, now: number): number {
  const isSpared = subscription !== null && now < subscription.expiresAt + LATE_RENEWAL_MS;
  return now - TIER_LIMITS[isSpared ? 'pro' : 'free'].historyDays * DAY_MS;
}
