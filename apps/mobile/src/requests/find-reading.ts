import { bearingDeg, distanceM, type LatLon } from '@homeport/shared';

const FIND_WITHIN_M = 1000;

type Located = LatLon & { accuracyM: number };

export interface FindReading {
  verdict: 'tooFar' | 'nearby' | 'pointing';
  metres: number;
  /** How far off the distance may be. */
  errorM: number;
  /** Clockwise from true north. */
  bearingDeg: number;
}

export function findReading(mine: Located, theirs: Located): FindReading {
  const metres = distanceM(mine, theirs);
  // The two phones err independently.
  const errorM = Math.hypot(mine.accuracyM, theirs.accuracyM);
  const reading = { metres, errorM, bearingDeg: bearingDeg(mine, theirs) };
  if (metres > FIND_WITHIN_M) return { ...reading, verdict: 'tooFar' };
  return { ...reading, verdict: metres <= errorM ? 'nearby' : 'pointing' };
}
