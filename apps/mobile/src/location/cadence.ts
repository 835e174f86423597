import { MINUTE_MS, SECOND_MS } from '@homeport/shared';

/** Fixes come a little early or late, and one that is nearly due should not wait a whole round. */
const SLACK_MS = 500;

export interface Situation {
  /** An SOS, Walk with me, a request or Find. */
  isLive: boolean;
  isLost: boolean;
  isMoving: boolean;
}

export function uploadIntervalMs({ isLive, isLost, isMoving }: Situation): number {
  if (isLive) return 5 * SECOND_MS;
  if (isLost) return 2 * MINUTE_MS;
  return isMoving ? 30 * SECOND_MS : 5 * MINUTE_MS;
}

export function isPointDue(fixTs: number, lastSharedTs: number, intervalMs: number): boolean {
  return fixTs - lastSharedTs >= intervalMs - SLACK_MS;
}
