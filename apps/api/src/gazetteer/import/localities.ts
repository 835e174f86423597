import { BLOCK_DEG, cellKey, cellOf, distanceM, middleOfCell, type LatLon } from '@homeport/shared';
import type { StoredTown } from '../../db/gazetteer-cells';
import { createGrid } from '../grid';
import type { Town } from './region';

const GRID_DEG = 0.1;
const NEAR_A_TOWN_M = 15_000;
const OUTSKIRTS_M = 1000;

/** Where something is, in words. Most addresses on a map do not name their town. */
export interface Locality {
  town: string;
  /** "Oakham", or "Near Oakham". */
  label: string;
  /** The towns, districts, state and country that someone might add to a search. */
  where: string;
}

export type LocalityOf = (at: LatLon) => Locality;

/** A town of 10,000 spreads about 1 km from its centre, and one of a million about 10 km. */
export function radiusOf({ population, isDistrict }: Town): number | null {
  return isDistrict ? null : Math.round(10 * Math.sqrt(population));
}

export function createLocalities(towns: StoredTown[]): LocalityOf {
  const grid = createGrid<StoredTown>(GRID_DEG);
  for (const town of towns) grid.add(town, (town.radiusM ?? 0) + NEAR_A_TOWN_M);
  const byBlock = new Map<string, Locality>();

  return (at) => {
    const block = cellOf(at, BLOCK_DEG);
    const locality =
      byBlock.get(cellKey(block)) ??
      localityAmong(grid.reaching(at), middleOfCell(block, BLOCK_DEG));
    byBlock.set(cellKey(block), locality);
    return locality;
  };
}

/** Measures to a town's edge, since much of a city is nearer to the centre of some suburb. */
function localityAmong(towns: StoredTown[], at: LatLon): Locality {
  const byEdge = towns
    .map((town) => ({ town, edgeM: distanceM(at, town) - (town.radiusM ?? 0) }))
    .sort((a, b) => a.edgeM - b.edgeM);
  const nearest = byEdge.find(({ town }) => town.radiusM !== null);
  if (!nearest) return { town: '', label: '', where: '' };

  const { name } = nearest.town;
  const close = byEdge.filter(({ edgeM }) => edgeM <= Math.max(0, nearest.edgeM) + OUTSKIRTS_M);
  const state = byEdge.find(({ town }) => town.detail !== '')?.town.detail;
  return {
    town: name,
    label: nearest.edgeM <= OUTSKIRTS_M ? name : `Near ${name}`,
    where: [...close.flatMap(({ town }) => [town.name, town.detail]), state].join(' '),
  };
}
