import {
  ADDRESS_CELL_DEG,
  AddressCell,
  cellKey,
  cellOf,
  DAY_MS,
  distanceM,
  HELP_CELL_DEG,
  HelpCell,
  HOUR_MS,
  MATCHES_SHOWN,
  MAX_SEARCH_CHARS,
  Refusal,
  SearchReply,
  type Cell,
  type LatLon,
  type SearchMatch,
  type SearchQuery,
} from '@homeport/shared';
import type { z } from 'zod';
import type { Core } from '../core/create-core';
import { isExpected } from '../core/errors';
import { createCellCache } from './cell-cache';
import { labelIn } from './label';

/** Names for spots, and spots for names. The server is told a cell, and never the spot. */
export interface Gazetteer {
  /** Never fails. Gives nothing far from any town, or offline with the cell not cached. */
  labelOf(at: LatLon): Promise<string | undefined>;
  /** The best few matches, best first. */
  search(text: string, near?: LatLon): Promise<SearchMatch[]>;
  helpCell(cell: Cell): Promise<HelpCell>;
}

export function createGazetteer(core: Core): Gazetteer {
  const cache = createCellCache(core);

  // Even a cell goes in a body, because proxies log addresses.
  async function ask<Reply>(
    subject: string,
    data: Cell | SearchQuery,
    shape: z.ZodType<Reply>,
  ): Promise<Reply> {
    const url = `/v1/gazetteer/${subject}`;
    const reply = shape.safeParse(await core.api.anonymously({ method: 'post', url, data }));
    if (!reply.success) throw new Refusal('unavailable');
    return reply.data;
  }

  // An empty cell is soon asked for again, since its region may be imported at any time.
  const addressCell = (cell: Cell): Promise<AddressCell> =>
    cache.get({
      key: `addresses/${cellKey(cell)}`,
      download: () => ask('addresses', cell, AddressCell),
      freshForMs: ({ blocks }) => (Object.keys(blocks).length > 0 ? 30 * DAY_MS : HOUR_MS),
    });

  return {
    async labelOf(at) {
      try {
        return labelIn(await addressCell(cellOf(at, ADDRESS_CELL_DEG)), at);
      } catch (error) {
        if (!isExpected(error)) core.ports.reportError(error);
        return undefined;
      }
    },

    async search(typed, near) {
      const text = typed.slice(0, MAX_SEARCH_CHARS);
      const query = { text, near: near && cellOf(near, HELP_CELL_DEG) };
      const { matches } = await ask('search', query, SearchReply);
      const metresTo = (match: SearchMatch): number => (near ? distanceM(near, match) : 0);
      return matches
        .sort((a, b) => b.rank - a.rank || metresTo(a) - metresTo(b))
        .slice(0, MATCHES_SHOWN);
    },

    helpCell: (cell) =>
      cache.get({
        key: `help/${cellKey(cell)}`,
        download: () => ask('help', cell, HelpCell),
        freshForMs: ({ places }) => (places.length > 0 ? 7 * DAY_MS : HOUR_MS),
      }),
  };
}
