import { z } from 'zod';
import { Bounds, cellOf, type Cell } from '../cells';
import { LatLon } from '../geo';

// A phone names a cell and never a spot: exact coordinates would hand the server every stop.
export const ADDRESS_CELL_DEG = 0.05;
export const HELP_CELL_DEG = 0.5;

function cellShape(sizeDeg: number): z.ZodType<Cell, Cell> {
  const upTo = (degrees: number): z.ZodInt =>
    z
      .int()
      .min(-degrees / sizeDeg)
      .max(degrees / sizeDeg);
  return z.strictObject({ row: upTo(90), column: upTo(180) });
}

export const AddressCellQuery = cellShape(ADDRESS_CELL_DEG);
export const HelpCellQuery = cellShape(HELP_CELL_DEG);

export const NamedSpot = LatLon.extend({ name: z.string() });
export type NamedSpot = z.infer<typeof NamedSpot>;

/** How far away something may be and still name a spot. A cell comes with these margins. */
export const LABEL_REACH_M = { house: 50, street: 150, town: 30_000 } as const;

export const AddressCell = z.object({
  /** Packed blocks, by their `cellKey`. */
  blocks: z.record(z.string(), z.string()),
  towns: z.array(NamedSpot),
});
export type AddressCell = z.infer<typeof AddressCell>;

export const HelpKind = z.enum(['hospital', 'pharmacy', 'fuel', 'police']);
export type HelpKind = z.infer<typeof HelpKind>;

/** How far away help may be and still be listed. A cell comes with these margins. */
export const HELP_REACH_M: Record<HelpKind, number> = {
  hospital: 100_000,
  pharmacy: 25_000,
  fuel: 25_000,
  police: 40_000,
};

export const HelpSource = z.object({
  credit: z.string(),
  /** A year, or a year and month such as 2021-01. */
  asOf: z.string().optional(),
});
export type HelpSource = z.infer<typeof HelpSource>;

export const HelpPlace = LatLon.extend({
  kind: HelpKind,
  name: z.string().optional(),
  address: z.string().optional(),
  phone: z.string().optional(),
  /** Missing where the data does not say. */
  hasEmergencyRoom: z.boolean().optional(),
  /** Whom a hospital is for, if not everyone. */
  specialty: z.string().optional(),
  /** Positions in the cell's `sources`. */
  sources: z.array(z.int()),
});
export type HelpPlace = z.infer<typeof HelpPlace>;

export const HelpCell = z.object({
  places: z.array(HelpPlace),
  sources: z.array(HelpSource),
  /** A digit for each patch of the cell: 1 where a map extract covers it. Empty if none does. */
  mapped: z.string(),
  /** The areas that lists of one kind of help cover. */
  listed: z.array(Bounds.extend({ kind: HelpKind, credit: z.string() })),
});
export type HelpCell = z.infer<typeof HelpCell>;

export const PATCHES_PER_SIDE = 50;
export const PATCH_DEG = HELP_CELL_DEG / PATCHES_PER_SIDE;

/** Which digit of its help cell's `mapped` speaks for a spot. */
export function patchIndexOf(at: LatLon): number {
  const { row, column } = cellOf(at, HELP_CELL_DEG);
  const north = Math.floor((at.lat / HELP_CELL_DEG - row) * PATCHES_PER_SIDE);
  const east = Math.floor((at.lon / HELP_CELL_DEG - column) * PATCHES_PER_SIDE);
  return north * PATCHES_PER_SIDE + east;
}

export const MAX_SEARCH_CHARS = 200;
export const MATCHES_SHOWN = 6;

export const SearchQuery = z.strictObject({
  text: z.string().max(MAX_SEARCH_CHARS),
  near: HelpCellQuery.optional(),
});
export type SearchQuery = z.infer<typeof SearchQuery>;

export const SearchMatch = NamedSpot.extend({
  kind: z.enum(['town', 'street', 'school', ...HelpKind.options]),
  /** What tells it from others of its name: an address, a town or a country. */
  detail: z.string(),
  /** Higher is better. Only the phone knows which of several equals is nearest. */
  rank: z.int(),
});
export type SearchMatch = z.infer<typeof SearchMatch>;

export const SearchReply = z.object({ matches: z.array(SearchMatch) });
