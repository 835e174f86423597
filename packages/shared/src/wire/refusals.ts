import { z } from 'zod';
import { MAX_CIRCLES_PER_DEVICE } from '../limits';

export const RefusalCode = z.enum([
  'bad_request',
  'unauthorized',
  'not_a_member',
  'not_allowed',
  'not_found',
  'invite_expired',
  'already_a_member',
  'circle_full',
  'circle_changed',
  'old_key',
  'rotation_due',
  'paused',
  'too_many_circles',
  'too_many_invites',
  'too_many_places',
  'too_many_holds',
  'needs_subscription',
  'already_subscribed',
  'receipt_in_use',
  'receipt_refused',
  'too_large',
  'rate_limited',
  'unavailable',
]);
export type RefusalCode = z.infer<typeof RefusalCode>;

const REFUSALS: Record<RefusalCode, [status: number, message: string]> = {
  bad_request: [400, 'The server could not read that request.'],
  unauthorized: [401, 'The server does not know this phone.'],
  not_a_member: [403, 'You are not in this circle.'],
  not_allowed: [403, 'You are not allowed to do that.'],
  not_found: [404, 'That no longer exists.'],
  invite_expired: [404, 'Invite expired — ask for a new one'],
  already_a_member: [409, 'You are already in this circle.'],
  circle_full: [409, 'Circle is full'],
  circle_changed: [409, 'The circle has just changed. Try again.'],
  old_key: [409, 'The circle has just changed. Try again.'],
  rotation_due: [409, 'The circle has just changed. Try again.'],
  paused: [409, 'Your sharing is paused.'],
  too_many_circles: [409, `You can be in up to ${MAX_CIRCLES_PER_DEVICE} circles.`],
  too_many_invites: [409, 'This circle has too many open invites. Try again tomorrow.'],
  too_many_places: [409, 'This circle has no room for another place.'],
  too_many_holds: [409, 'This circle has too many timed alerts.'],
  needs_subscription: [403, 'That needs a subscription.'],
  already_subscribed: [409, 'This circle already has a subscription.'],
  receipt_in_use: [409, 'That purchase already covers another circle.'],
  receipt_refused: [422, 'The store could not confirm that purchase.'],
  too_large: [413, 'That is too large to send.'],
  rate_limited: [429, 'Too many tries. Wait a moment and try again.'],
  unavailable: [503, 'Homeport is having trouble. Try again in a moment.'],
};

export const RefusalBody = z.object({ code: RefusalCode, message: z.string() });
export type RefusalBody = z.infer<typeof RefusalBody>;

/** The server's "no". Thrown inside a transaction, it also undoes the work so far. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;

  constructor(code: RefusalCode, detail?: string) {
    const [status, message] = REFUSALS[code];
    super(detail ?? message);
    this.code = code;
    this.status = status;
  }

  toBody(): RefusalBody {
    return { code: this.code, message: this.message };
  }
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): boolean {
  return error instanceof Refusal && codes.includes(error.code);
}
