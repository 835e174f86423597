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

const journeys = new WeakMap<StandIns['locator'], Cancel>();

/** Moves a phone straight towards `to` with a fix every second, and keeps it there until its next. */
export function travel({ clock, locator }: StandIns, to: LatLon, speedMps: number): Cancel {
  journeys.get(locator)?.();
  const cancel = repeat(clock, SECOND_MS, () => {
    const from = locator.reading ?? to;
    const hasArrived = distanceM(from, to) <= speedMps;
    const next = hasArrived ? to : moveBy(from, speedMps, bearingDeg(from, to));
    void locator.report({ ...locator.reading, ...next, speedMps: hasArrived ? 0 : speedMps });
  });
  journeys.set(locator, cancel);
  return cancel;
}
