import { DAY_MS, MINUTE_MS, type ReceiptVerdict } from '@homeport/shared';

export const SOONEST_RECHECK_MS = 15 * MINUTE_MS;

/** A store retries a failed payment for up to 60 days, and Google pauses for up to 3 months. */
const MAY_COME_BACK_FOR_MS = 100 * DAY_MS;

/** At expiry for the renewal, and daily for a refund, a cancellation or a payment that came late. */
export function recheckTime({ status, expiresAt }: ReceiptVerdict, now: number): number | null {
  if (now > expiresAt + MAY_COME_BACK_FOR_MS) return null;
  const tomorrow = now + DAY_MS;
  if (status === 'expired' || now > expiresAt + DAY_MS) return tomorrow;
  return now < expiresAt ? Math.min(expiresAt, tomorrow) : now + SOONEST_RECHECK_MS;
}
