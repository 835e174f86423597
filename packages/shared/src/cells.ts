import { z } from 'zod';
import { distanceM, type LatLon } from './geo';

const METRES_PER_DEGREE = 111_195;

/** One square of a fixed grid over the world, counted from latitude 0 and longitude 0. */
export interface Cell {
  row: number;
  column: number;
}

/** In degrees. Across the date line, `west` goes below -180 or `east` above 180. */
export const Bounds = z.object({
  south: z.number(),
  west: z.number(),
  north: z.number(),
  east: z.number(),
});
export type Bounds = z.infer<typeof Bounds>;

export function cellOf({ lat, lon }: LatLon, sizeDeg: number): Cell {
  return { row: Math.floor(lat / sizeDeg), column: Math.floor(lon / sizeDeg) };
}

export function cellKey({ row, column }: Cell): string {
  return `${row},${column}`;
}

export function boundsOfCell({ row, column }: Cell, sizeDeg: number): Bounds {
  const south = row * sizeDeg;
  const west = column * sizeDeg;
  return { south, west, north: south + sizeDeg, east: west + sizeDeg };
}

export function middleOfCell({ row, column }: Cell, sizeDeg: number): LatLon {
  return { lat: (row + 0.5) * sizeDeg, lon: (column + 0.5) * sizeDeg };
}

export function withMargin({ south, west, north, east }: Bounds, marginM: number): Bounds {
  const latDeg = marginM / METRES_PER_DEGREE;
  const polewardDeg = Math.min(90, Math.max(-south, north) + latDeg);
  const lonDeg = Math.min(180, latDeg / Math.cos((polewardDeg * Math.PI) / 180));
  return { south: south - latDeg, west: west - lonDeg, north: north + latDeg, east: east + lonDeg };
}

export function isInBounds({ lat, lon }: LatLon, { south, west, north, east }: Bounds): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

/** The south-western and north-eastern cells of those that the bounds touch. */
export function cornerCells({ south, west, north, east }: Bounds, sizeDeg: number): [Cell, Cell] {
  return [cellOf({ lat: south, lon: west }, sizeDeg), cellOf({ lat: north, lon: east }, sizeDeg)];
}

/** Every cell that may hold something within `reachM` of a spot. */
export function cellsAround({ lat, lon }: LatLon, reachM: number, sizeDeg: number): Cell[] {
  const bounds = withMargin({ south: lat, west: lon, north: lat, east: lon }, reachM);
  const [first, last] = cornerCells(bounds, sizeDeg);
  const cells: Cell[] = [];
  for (let row = first.row; row <= last.row; row++) {
    for (let column = first.column; column <= last.column; column++) cells.push({ row, column });
  }
  return cells;
}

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
