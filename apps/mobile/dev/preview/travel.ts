import {
  bearingDeg,
  distanceM,
  moveBy,
  repeat,
  SECOND_MS,
  type Cancel,
  type LatLon,
} from '@homeport/shared';
import type { StandIns } from '../stand-ins';

/** Moves a phone straight towards `to` with a fix every second, and keeps it there until cancelled. */
export function travel({ clock, locator }: StandIns, to: LatLon, speedMps: number): Cancel {
  return repeat(clock, SECOND_MS, () => {
    const from = locator.reading ?? to;
    const hasArrived = distanceM(from, to) <= speedMps;
    const next = hasArrived ? to : moveBy(from, speedMps, bearingDeg(from, to));
    void locator.report({ ...locator.reading, ...next, speedMps: hasArrived ? 0 : speedMps });
  });
}
