import { distanceM, type LatLon } from '@homeport/shared';

const TOGETHER_WITHIN_M = 40;

/** For each spot, the index of the spot whose pin it shares. That is its own if it stands alone. */
export function pinIndexesOf(spots: (LatLon | undefined)[]): number[] {
  const pins: { index: number; at: LatLon }[] = [];
  return spots.map((spot, index) => {
    if (!spot) return index;
    const near = pins.find(({ at }) => distanceM(at, spot) <= TOGETHER_WITHIN_M);
    if (!near) pins.push({ index, at: spot });
    return near?.index ?? index;
  });
}
