import { distanceM, SECOND_MS, type LatLon } from '@homeport/shared';

export interface Sighting extends LatLon {
  ts: number;
  accuracyM: number;
}

/** At least one: two fixes can come moments apart, and their scatter is no burst of speed. */
export function secondsBetween(from: Sighting, to: Sighting): number {
  return Math.max(1, (to.ts - from.ts) / SECOND_MS);
}

export function averageSpeedMps(from: Sighting, to: Sighting): number {
  return distanceM(from, to) / secondsBetween(from, to);
}

/** The lowest speed that two fixes prove, given their accuracies. */
export function leastSpeedMps(from: Sighting, to: Sighting): number {
  const provenM = Math.max(0, distanceM(from, to) - from.accuracyM - to.accuracyM);
  return provenM / secondsBetween(from, to);
}
