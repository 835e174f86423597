import { MINUTE_MS, SECOND_MS } from '@homeport/shared';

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
