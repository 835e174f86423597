import { Refusal } from '@homeport/shared';

/** A failure whose message is written for the person holding the phone. */
export class UserError extends Error {}

export class OfflineError extends UserError {
  constructor() {
    super("You're offline. Check your connection and try again.");
  }
}

export function isExpected(error: unknown): error is Error {
  return error instanceof UserError || error instanceof Refusal;
}

/** Whether the same request may well succeed later. */
export function isPassing(error: unknown): boolean {
  if (error instanceof OfflineError) return true;
  if (!(error instanceof Refusal)) return false;
  return ['unavailable', 'rate_limited', 'unauthorized', 'old_key', 'paused'].includes(error.code);
}
