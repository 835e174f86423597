import type { Cancel } from '@homeport/shared';

export interface Compass {
  /**
   * Reports which way the phone points, however it is tilted, in degrees clockwise from magnetic
   * north. A phone with no compass, or a disturbed one, reports nothing or `undefined`.
   */
  watch(listener: (magneticDeg: number | undefined) => void): Cancel;
}
