import type { LatLon } from '@homeport/shared';
import { createContext } from 'react';

const METRES_PER_DEGREE = 111_195;
const CLOSEST_FIT_M_PER_POINT = 1.6;
/** Room around the outermost points, and above them for their pins. */
const MARGIN = { side: 72, top: 96, bottom: 32 };

export interface Spot {
  x: number;
  y: number;
}

/** A flat view of a small part of the globe, with `centre` drawn at `middle`. */
export interface Camera {
  centre: LatLon;
  middle: Spot;
  metresPerPoint: number;
  width: number;
  height: number;
}

export const CameraContext = createContext<Camera>(fitCamera([], { width: 0, height: 0 }, 0));

function metresPerDegreeEast(lat: number): number {
  return METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

export function project({ centre, middle, metresPerPoint }: Camera, at: LatLon): Spot {
  return {
    x: middle.x + ((at.lon - centre.lon) * metresPerDegreeEast(centre.lat)) / metresPerPoint,
    y: middle.y - ((at.lat - centre.lat) * METRES_PER_DEGREE) / metresPerPoint,
  };
}

export function unproject({ centre, middle, metresPerPoint }: Camera, { x, y }: Spot): LatLon {
  const lat = centre.lat - ((y - middle.y) * metresPerPoint) / METRES_PER_DEGREE;
  const lon = centre.lon + ((x - middle.x) * metresPerPoint) / metresPerDegreeEast(centre.lat);
  return { lat: Math.max(-85, Math.min(85, lat)), lon: Math.max(-180, Math.min(180, lon)) };
}

export function toSvgPoints(camera: Camera, points: LatLon[]): string {
  return points
    .map((point) => project(camera, point))
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
}

export function fitCamera(
  points: LatLon[],
  { width, height }: { width: number; height: number },
  bottomInset: number,
): Camera {
  const lats = extent(points.map(({ lat }) => lat));
  const lons = extent(points.map(({ lon }) => lon));
  const roomX = Math.max(MARGIN.side, width - 2 * MARGIN.side);
  const roomY = Math.max(MARGIN.bottom, height - bottomInset - MARGIN.top - MARGIN.bottom);
  return {
    width,
    height,
    centre: { lat: lats.middle, lon: lons.middle },
    middle: { x: width / 2, y: MARGIN.top + roomY / 2 },
    metresPerPoint: Math.max(
      CLOSEST_FIT_M_PER_POINT,
      (lons.span * metresPerDegreeEast(lats.middle)) / roomX,
      (lats.span * METRES_PER_DEGREE) / roomY,
    ),
  };
}

function extent(values: number[]): { middle: number; span: number } {
  if (values.length === 0) return { middle: 0, span: 0 };
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, span: most - least };
}
