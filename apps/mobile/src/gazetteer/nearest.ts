import { distanceM, METRES_PER_DEGREE, type LatLon } from '@homeport/shared';

export type Measured<Spot> = Spot & { distanceM: number };

/** The spots within reach, nearest first. */
export function nearestWithin<Spot extends LatLon>(
  reachM: number,
  at: LatLon,
  spots: Spot[],
): Measured<Spot>[] {
  return spots
    .filter((spot) => Math.abs(spot.lat - at.lat) * METRES_PER_DEGREE <= reachM)
    .map((spot) => ({ ...spot, distanceM: distanceM(at, spot) }))
    .filter((spot) => spot.distanceM <= reachM)
    .sort((a, b) => a.distanceM - b.distanceM);
}
