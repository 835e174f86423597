import { moveBy, type LatLon } from '@homeport/shared';
import { useMemo } from 'react';

/** The points that a map has to fit to show all of a disc. */
export function edgesOf(disc: LatLon & { radiusM: number }): LatLon[] {
  return [0, 90, 180, 270].map((headingDeg) => moveBy(disc, disc.radiusM, headingDeg));
}

/** A frame around one or more points that moves the camera only when their bounds change. */
export function useFrame(points: LatLon[]): LatLon[] {
  const [lats, lons] = [points.map(({ lat }) => lat), points.map(({ lon }) => lon)];
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  return useMemo(
    () => [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ],
    [south, north, west, east],
  );
}
