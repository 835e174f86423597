import {
  cellKey,
  cellOf,
  HELP_CELL_DEG,
  middleOfCell,
  PATCH_DEG,
  PATCHES_PER_SIDE,
  patchIndexOf,
  withMargin,
  type Bounds,
  type Cell,
  type LatLon,
} from '@homeport/shared';
import type { RowOf } from '../../db/gazetteer-sources';
import type { listedAreas, mappedCells } from '../../db/schema/gazetteer';
import { groupsBy } from '../groups';
import type { HelpSite } from './region';

// Where the data ends, "the nearest pharmacy" would be whichever lies closest to its edge. So each
// source records where it can be believed. Files carry no outline, so it is taken from their content.

const MAX_GAP_PATCHES = 50;
const LIST_MARGIN_M = 5000;

export function boundsOf(spots: LatLon[]): Bounds {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lon } of spots) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

export function listedAreaRows(help: HelpSite[]): RowOf<typeof listedAreas>[] {
  return groupsBy(help, ({ kind }) => kind).map((sites) => ({
    kind: sites[0].kind,
    ...withMargin(boundsOf(sites), LIST_MARGIN_M),
  }));
}

/** The patches that hold something, those beside them, and the open country that they enclose. */
export function mappedCellRows(spots: LatLon[]): RowOf<typeof mappedCells>[] {
  const settled = distinct(spots.map((spot) => cellOf(spot, PATCH_DEG)));
  const fringed = distinct(settled.flatMap(withNeighbours));
  const betweenEastAndWest = new Set(gapsAlong('column', fringed).map(cellKey));
  const enclosed = gapsAlong('row', fringed).filter((gap) => betweenEastAndWest.has(cellKey(gap)));

  const middles = [...fringed, ...enclosed].map((patch) => middleOfCell(patch, PATCH_DEG));
  return groupsBy(middles, (middle) => cellKey(cellOf(middle, HELP_CELL_DEG))).map((group) => {
    const digits = new Uint8Array(PATCHES_PER_SIDE ** 2);
    for (const middle of group) digits[patchIndexOf(middle)] = 1;
    return { ...cellOf(group[0], HELP_CELL_DEG), patches: digits.join('') };
  });
}

function distinct(patches: Cell[]): Cell[] {
  return groupsBy(patches, cellKey).map(([patch]) => patch);
}

function withNeighbours({ row, column }: Cell): Cell[] {
  return [-1, 0, 1].flatMap((step) => [
    { row: row + step, column },
    { row, column: column + step },
  ]);
}

function gapsAlong(axis: keyof Cell, patches: Cell[]): Cell[] {
  const gaps: Cell[] = [];
  for (const line of groupsBy(patches, (patch) => (axis === 'row' ? patch.column : patch.row))) {
    line.sort((a, b) => a[axis] - b[axis]);
    for (const [index, patch] of line.entries()) {
      const next = line[index + 1];
      if (!next || next[axis] - patch[axis] > MAX_GAP_PATCHES) continue;
      for (let at = patch[axis] + 1; at < next[axis]; at++) gaps.push({ ...patch, [axis]: at });
    }
  }
  return gaps;
}
