import {
  ADDRESS_CELL_DEG,
  boundsOfCell,
  HELP_CELL_DEG,
  LABEL_REACH_M,
  withMargin,
  type AddressCell,
  type Cell,
  type HelpCell,
  type HelpPlace,
} from '@homeport/shared';
import type { Database } from '../db/database';
import {
  blocksIn,
  helpSitesAround,
  listedAreasOver,
  mappedPatchesOf,
  townsIn,
  type StoredHelpSite,
} from '../db/gazetteer-cells';
import { groupsBy } from './groups';
import { mergeHelp } from './merge-help';

export async function addressCell(db: Database, cell: Cell): Promise<AddressCell> {
  const bounds = boundsOfCell(cell, ADDRESS_CELL_DEG);
  return {
    blocks: await blocksIn(db, withMargin(bounds, LABEL_REACH_M.street)),
    towns: await townsIn(db, withMargin(bounds, LABEL_REACH_M.town)),
  };
}

export async function helpCell(db: Database, cell: Cell): Promise<HelpCell> {
  const bounds = boundsOfCell(cell, HELP_CELL_DEG);
  const sites = await helpSitesAround(db, bounds);
  const bySource = groupsBy(sites, ({ credit, asOf }) => `${asOf} ${credit}`);
  return {
    places: mergeHelp(
      bySource.flatMap((group, source) => group.map((site) => toPlace(site, source))),
    ),
    sources: bySource.map(([{ credit, asOf }]) => ({ credit, asOf: asOf ?? undefined })),
    mapped: await mappedPatchesOf(db, cell),
    listed: await listedAreasOver(db, bounds),
  };
}

function toPlace(site: StoredHelpSite, source: number): HelpPlace {
  return {
    kind: site.kind,
    lat: site.lat,
    lon: site.lon,
    name: site.name ?? undefined,
    address: site.address ?? undefined,
    phone: site.phone ?? undefined,
    hasEmergencyRoom: site.hasEmergencyRoom ?? undefined,
    specialty: site.specialty ?? undefined,
    sources: [source],
  };
}
