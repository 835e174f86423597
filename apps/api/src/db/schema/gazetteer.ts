import { PATCHES_PER_SIDE, type HelpKind, type SearchMatch } from '@homeport/shared';
import { sql } from 'drizzle-orm';
import {
  bit,
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  real,
  text,
  unique,
} from 'drizzle-orm/pg-core';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** One imported file. Every other row of the gazetteer belongs to one, and goes with it. */
export const sources = pgTable(
  'gazetteer_sources',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    format: text({ enum: ['towns', 'extract', 'list'] }).notNull(),
    name: text().notNull(),
    credit: text().notNull(),
    /** The hash of a file that came with the server. A source imported by hand has none. */
    fingerprint: text(),
  },
  (table) => [unique().on(table.format, table.name)],
);

const ownedBySource = {
  sourceId: integer()
    .notNull()
    .references(() => sources.id, { onDelete: 'cascade' }),
};
const spot = { lat: doublePrecision().notNull(), lon: doublePrecision().notNull() };
const cell = { row: integer().notNull(), column: integer().notNull() };

/** All that a search can find, apart from houses, which are found through their street. */
export const names = pgTable(
  'gazetteer_names',
  {
    ...ownedBySource,
    id: integer().notNull(),
    kind: text().$type<SearchMatch['kind']>().notNull(),
    name: text().notNull(),
    detail: text().notNull(),
    ...spot,
    /** The power of ten of a town's population. Other things count as a small town does. */
    weight: real().notNull(),
    /** How far a town spreads. A district has none, since no address is written with it. */
    radiusM: integer(),
    words: text().array().notNull(),
    terms: tsvector().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sourceId, table.id] }),
    index('gazetteer_names_terms').using('gin', table.terms),
    index('gazetteer_names_towns')
      .on(table.lat, table.lon)
      .where(sql`${table.kind} = 'town'`),
  ],
);

export const houses = pgTable(
  'gazetteer_houses',
  {
    ...ownedBySource,
    streetId: integer().notNull(),
    /** The number as it is searched for. */
    key: text().notNull(),
    number: text().notNull(),
    ...spot,
  },
  (table) => [primaryKey({ columns: [table.sourceId, table.streetId, table.key] })],
);

/** Addresses, already packed as phones take them. */
export const blocks = pgTable(
  'gazetteer_blocks',
  { ...ownedBySource, ...cell, packed: text().notNull() },
  (table) => [primaryKey({ columns: [table.row, table.column, table.sourceId] })],
);

export const helpSites = pgTable(
  'gazetteer_help_sites',
  {
    ...ownedBySource,
    kind: text().$type<HelpKind>().notNull(),
    ...spot,
    name: text(),
    address: text(),
    phone: text(),
    hasEmergencyRoom: boolean(),
    specialty: text(),
    asOf: text(),
  },
  (table) => [index('gazetteer_help_sites_spot').on(table.kind, table.lat, table.lon)],
);

/** The patches of each help cell that an extract covers. */
export const mappedCells = pgTable(
  'gazetteer_mapped_cells',
  { ...ownedBySource, ...cell, patches: bit({ dimensions: PATCHES_PER_SIDE ** 2 }).notNull() },
  (table) => [primaryKey({ columns: [table.row, table.column, table.sourceId] })],
);

export const listedAreas = pgTable('gazetteer_listed_areas', {
  ...ownedBySource,
  kind: text().$type<HelpKind>().notNull(),
  south: doublePrecision().notNull(),
  west: doublePrecision().notNull(),
  north: doublePrecision().notNull(),
  east: doublePrecision().notNull(),
});
