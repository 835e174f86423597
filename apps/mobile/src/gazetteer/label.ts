import {
  BLOCK_DEG,
  cellKey,
  cellsAround,
  LABEL_REACH_M,
  unpackBlock,
  type AddressCell,
  type LatLon,
} from '@homeport/shared';
import { nearestWithin } from './nearest';

/** A house's address, or else near a street, or else near a town. */
export function labelIn({ blocks, towns }: AddressCell, at: LatLon): string | undefined {
  const marks = cellsAround(at, LABEL_REACH_M.street, BLOCK_DEG).flatMap((block) =>
    unpackBlock(block, blocks[cellKey(block)] ?? ''),
  );

  const houses = marks.filter(({ number }) => number !== '');
  const [house] = nearestWithin(LABEL_REACH_M.house, at, houses);
  if (house) return `${house.number} ${house.street}`;

  const [roadside] = nearestWithin(LABEL_REACH_M.street, at, marks);
  if (roadside) return `Near ${roadside.street}`;

  const [town] = nearestWithin(LABEL_REACH_M.town, at, towns);
  return town && `Near ${town.name}`;
}
