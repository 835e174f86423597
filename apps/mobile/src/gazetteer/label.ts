import {
  addressOfMark,
  BLOCK_DEG,
  cellKey,
  cellsAround,
  LABEL_REACH_M,
  markNaming,
  nearestWithin,
  unpackBlock,
  type AddressCell,
  type LatLon,
} from '@homeport/shared';

/** A house's address, or else near a street, or else near a town. */
export function labelIn({ blocks, towns }: AddressCell, at: LatLon): string | undefined {
  const marks = cellsAround(at, LABEL_REACH_M.street, BLOCK_DEG).flatMap((block) =>
    unpackBlock(block, blocks[cellKey(block)] ?? ''),
  );
  const mark = markNaming(at, marks);
  if (mark) return mark.number ? addressOfMark(mark) : `Near ${mark.street}`;

  const [town] = nearestWithin(LABEL_REACH_M.town, at, towns);
  return town && `Near ${town.name}`;
}
