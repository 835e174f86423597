import { MINUTE_MS } from '@homeport/shared';

const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = MINUTE_MS / 2;

/** Doubles with each failure. The jitter keeps phones from all coming back together. */
export function backoffMs(failures: number, random: number = Math.random()): number {
  const ceiling = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures);
  return Math.round((ceiling * (1 + random)) / 2);
}
