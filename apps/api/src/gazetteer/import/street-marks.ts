import {
  BLOCK_DEG,
  cellKey,
  cellOf,
  distanceM,
  packBlock,
  type StreetMark,
} from '@homeport/shared';
import type { RowOf } from '../../db/gazetteer-sources';
import type { blocks } from '../../db/schema/gazetteer';
import { groupsBy } from '../groups';
import type { Street } from './region';

const MARK_SPACING_M = 40;

/** Points at even steps along a street, so that the nearest point tells the nearest street. */
export function marksAlong({ name, path }: Street): StreetMark[] {
  const marks: StreetMark[] = [];
  let nextM = 0;
  for (const [index, from] of path.entries()) {
    const to = path[index + 1] ?? from;
    const lengthM = distanceM(from, to);
    for (; nextM < lengthM; nextM += MARK_SPACING_M) {
      const share = nextM / lengthM;
      const lat = from.lat + (to.lat - from.lat) * share;
      const lon = from.lon + (to.lon - from.lon) * share;
      marks.push({ street: name, number: '', lat, lon });
    }
    nextM -= lengthM;
  }
  return marks;
}

export function* blockRows(marks: StreetMark[]): Generator<RowOf<typeof blocks>> {
  for (const group of groupsBy(marks, (mark) => cellKey(cellOf(mark, BLOCK_DEG)))) {
    const block = cellOf(group[0], BLOCK_DEG);
    yield { ...block, packed: packBlock(block, group) };
  }
}
