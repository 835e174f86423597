import {
  BLOCK_DEG,
  cellKey,
  cornerCells,
  HELP_REACH_M,
  HelpKind,
  withMargin,
  type AddressCell,
  type Bounds,
  type Cell,
  type HelpCell,
  type NamedSpot,
} from '@homeport/shared';
import { and, between, eq, getTableColumns, gte, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from './database';
import { blocks, helpSites, listedAreas, mappedCells, names, sources } from './schema/gazetteer';

export interface StoredTown extends NamedSpot {
  detail: string;
  radiusM: number | null;
}

export type StoredHelpSite = typeof helpSites.$inferSelect & { credit: string };

function isWithin(table: typeof names | typeof helpSites, bounds: Bounds): SQL | undefined {
  const { south, west, north, east } = bounds;
  const isBetweenSides = or(
    between(table.lon, west, east),
    west < -180 ? gte(table.lon, west + 360) : undefined,
    east > 180 ? lte(table.lon, east - 360) : undefined,
  );
  return and(between(table.lat, south, north), isBetweenSides);
}

export function townsIn(db: Database, bounds: Bounds): Promise<NamedSpot[]> {
  const { name, lat, lon } = names;
  return db
    .select({ name, lat, lon })
    .from(names)
    .where(and(eq(names.kind, 'town'), isWithin(names, bounds)));
}

/** Leaves out the villages that extracts have added, which go when their extract is replaced. */
export function worldTownsIn(db: Database, bounds: Bounds): Promise<StoredTown[]> {
  const { name, detail, lat, lon, radiusM } = names;
  return db
    .select({ name, detail, lat, lon, radiusM })
    .from(names)
    .innerJoin(sources, eq(sources.id, names.sourceId))
    .where(and(eq(sources.format, 'towns'), eq(names.kind, 'town'), isWithin(names, bounds)));
}

/** Where two extracts overlap, a block has the lines of both. */
export async function blocksIn(db: Database, bounds: Bounds): Promise<AddressCell['blocks']> {
  const [first, last] = cornerCells(bounds, BLOCK_DEG);
  const { row, column } = blocks;
  const found = await db
    .select({ row, column, packed: sql<string>`string_agg(${blocks.packed}, ${'\n'})` })
    .from(blocks)
    .where(and(between(row, first.row, last.row), between(column, first.column, last.column)))
    .groupBy(row, column);
  return Object.fromEntries(found.map((block) => [cellKey(block), block.packed]));
}

/** Each kind with its own margin. The latest data comes first. */
export function helpSitesAround(db: Database, bounds: Bounds): Promise<StoredHelpSite[]> {
  const isInReach = HelpKind.options.map((kind) =>
    and(eq(helpSites.kind, kind), isWithin(helpSites, withMargin(bounds, HELP_REACH_M[kind]))),
  );
  return db
    .select({ ...getTableColumns(helpSites), credit: sources.credit })
    .from(helpSites)
    .innerJoin(sources, eq(sources.id, helpSites.sourceId))
    .where(or(...isInReach))
    .orderBy(sql`${helpSites.asOf} desc nulls last`, helpSites.phone, helpSites.lat);
}

export async function mappedPatchesOf(db: Database, { row, column }: Cell): Promise<string> {
  const [mapped] = await db
    .select({ patches: sql<string | null>`bit_or(${mappedCells.patches})` })
    .from(mappedCells)
    .where(and(eq(mappedCells.row, row), eq(mappedCells.column, column)));
  return mapped?.patches ?? '';
}

export function listedAreasOver(db: Database, bounds: Bounds): Promise<HelpCell['listed']> {
  const { kind, south, west, north, east } = listedAreas;
  return db
    .select({ kind, south, west, north, east, credit: sources.credit })
    .from(listedAreas)
    .innerJoin(sources, eq(sources.id, listedAreas.sourceId))
    .where(
      and(
        lte(south, bounds.north),
        gte(north, bounds.south),
        lte(west, bounds.east),
        gte(east, bounds.west),
      ),
    );
}
