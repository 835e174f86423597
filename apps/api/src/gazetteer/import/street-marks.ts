import {
  addressOfMark,
  BLOCK_DEG,
  cellKey,
  cellOf,
  cellsAround,
  distanceM,
  LABEL_REACH_M,
  markNaming,
  packBlock,
  type StreetMark,
} from '@homeport/shared';
import type { RowOf } from '../../db/gazetteer-sources';
import type { blocks } from '../../db/schema/gazetteer';
import { addTo, groupsBy, type Group } from '../groups';
import type { HelpSite, Street } from './region';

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
  for (const group of groupsBy(marks, blockKeyOf)) {
    const block = cellOf(group[0], BLOCK_DEG);
    yield { ...block, packed: packBlock(block, group) };
  }
}

/** Most help places on a map have no address, and without one a chain's shops all look the same. */
export function withNearbyAddresses(sites: HelpSite[], marks: StreetMark[]): HelpSite[] {
  const byBlock = new Map<string, Group<StreetMark>>();
  for (const mark of marks) addTo(byBlock, blockKeyOf(mark), mark);

  return sites.map((site) => {
    if (site.address) return site;
    const around = cellsAround(site, LABEL_REACH_M.street, BLOCK_DEG);
    const mark = markNaming(
      site,
      around.flatMap((block) => byBlock.get(cellKey(block)) ?? []),
    );
    return { ...site, address: mark && `Near ${addressOfMark(mark)}` };
  });
}

function blockKeyOf(mark: StreetMark): string {
  return cellKey(cellOf(mark, BLOCK_DEG));
}
