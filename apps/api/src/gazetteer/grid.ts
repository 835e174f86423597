import { cellKey, cellOf, cellsAround, type LatLon } from '@homeport/shared';
import { addTo, type Group } from './groups';

/** Finds what is near a spot without going through everything. */
export interface Grid<Item> {
  add(item: Item, reachM: number): void;
  /** Every item that reaches the spot, and some that nearly do. */
  reaching(at: LatLon): Item[];
}

export function createGrid<Item extends LatLon>(sizeDeg: number): Grid<Item> {
  const cells = new Map<string, Group<Item>>();
  return {
    add(item, reachM) {
      for (const cell of cellsAround(item, reachM, sizeDeg)) addTo(cells, cellKey(cell), item);
    },
    reaching: (at) => cells.get(cellKey(cellOf(at, sizeDeg))) ?? [],
  };
}
