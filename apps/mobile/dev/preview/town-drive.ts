import { inTown } from '@homeport/api/dev/sample-town';
import { bearingDeg, distanceM, moveBy, type LatLon } from '@homeport/shared';

const CORNERING_MPS = 8;
const GENTLE_MPS2 = 2;

/** From near Home, round the town, to the west end of Main Street. */
export const TOWN_TOUR: LatLon[] = [
  inTown(-400, -240),
  inTown(-400, -780),
  inTown(400, -780),
  inTown(400, 600),
  inTown(-1200, 600),
  inTown(-1200, 0),
];

export interface Reading extends LatLon {
  speedMps: number;
}

/** One reading a second along a line of corners, slowing down for each. */
export function driveAlong(from: LatLon, corners: LatLon[], cruisingMps: number): Reading[] {
  const readings: Reading[] = [];
  let at: Reading = { lat: from.lat, lon: from.lon, speedMps: CORNERING_MPS };
  for (const corner of corners) {
    while (distanceM(at, corner) > CORNERING_MPS) {
      const brakingMps = Math.sqrt(CORNERING_MPS ** 2 + GENTLE_MPS2 * distanceM(at, corner));
      const speedMps = Math.min(cruisingMps, at.speedMps + GENTLE_MPS2, brakingMps);
      at = { ...moveBy(at, speedMps, bearingDeg(at, corner)), speedMps };
      readings.push(at);
    }
  }
  return readings;
}
