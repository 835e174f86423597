import { SECOND_MS } from '@homeport/shared';
import type { Acceleration } from '../ports/accelerometer';

const SPIKE_FROM_G = 4;
const WEIGHTLESS_BELOW_G = 0.4;
/** A fall of 5 cm. */
const FALL_FROM_MS = 100;
/** Long enough for a dropped phone to finish bouncing. */
const LANDING_MS = 2 * SECOND_MS;

/** Gives a listener for the accelerometer, which says of each spike whether a free fall led to it. */
export function listenForSpikes(
  onSpike: (isAfterFall: boolean) => void,
): (sample: Acceleration) => void {
  let weightlessSinceTs: number | undefined;
  let fellTs = -Infinity;

  return ({ ts, g }) => {
    weightlessSinceTs = g < WEIGHTLESS_BELOW_G ? (weightlessSinceTs ?? ts) : undefined;
    if (weightlessSinceTs !== undefined && ts - weightlessSinceTs >= FALL_FROM_MS) fellTs = ts;
    if (g >= SPIKE_FROM_G) onSpike(ts - fellTs <= LANDING_MS);
  };
}
