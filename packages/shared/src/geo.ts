import { computeDestinationPoint, getDistance, getGreatCircleBearing } from 'geolib';
import { z } from 'zod';

export const LatLon = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type LatLon = z.infer<typeof LatLon>;

const PRECISION_M = 0.1;

export function distanceM(from: LatLon, to: LatLon): number {
  return getDistance(from, to, PRECISION_M);
}

/** Degrees clockwise from true north. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  return getGreatCircleBearing(from, to);
}

export function moveBy(from: LatLon, metres: number, headingDeg: number): LatLon {
  const { latitude, longitude } = computeDestinationPoint(from, metres, headingDeg);
  return { lat: latitude, lon: longitude };
}
