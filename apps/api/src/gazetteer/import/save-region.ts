import { distanceM, LABEL_REACH_M, withMargin } from '@homeport/shared';
import type { Database } from '../../db/database';
import { worldTownsIn, type StoredTown } from '../../db/gazetteer-cells';
import { replaceSource, type Source } from '../../db/gazetteer-sources';
import {
  blocks,
  helpSites,
  houses,
  listedAreas,
  mappedCells,
  names,
} from '../../db/schema/gazetteer';
import { boundsOf, listedAreaRows, mappedCellRows } from './coverage';
import { createLocalities, radiusOf, type LocalityOf } from './localities';
import type { Region, Town } from './region';
import { houseRows, siteRow, streetRow, townRow, wholeStreets, type NameRow } from './search-rows';
import { blockRows, marksAlong, withNearbyAddresses } from './street-marks';

const SAME_TOWN_M = 10_000;

/** Takes the place of whatever was saved under the source's name. */
export async function saveRegion(db: Database, source: Source, region: Region): Promise<void> {
  const marks = [...region.streets.flatMap(marksAlong), ...region.houses];
  const known = await worldTownsIn(db, withMargin(boundsOf(marks), LABEL_REACH_M.town));
  const newTowns = region.towns.filter((town) => !known.some((other) => isSameTown(town, other)));
  const localityOf = createLocalities(townsToGoBy(region.towns, known));
  const help = withNearbyAddresses(region.help, marks);

  const streets = wholeStreets(marks, localityOf);
  const nameRows = [
    ...streets.map((street) => streetRow(street, localityOf)),
    ...villageRows(newTowns, createLocalities(known)),
    ...siteRows({ ...region, help }, localityOf),
  ].map((row, id) => ({ ...row, id }));

  await replaceSource(db, source, async (addRows) => {
    await addRows(names, nameRows);
    await addRows(houses, houseRows(streets));
    await addRows(blocks, blockRows(marks));
    await addRows(helpSites, help);
    if (source.format === 'list') await addRows(listedAreas, listedAreaRows(help));
    else await addRows(mappedCells, mappedCellRows([...marks, ...help]));
  });
}

function isSameTown(town: Town, other: StoredTown): boolean {
  return town.name === other.name && distanceM(town, other) <= SAME_TOWN_M;
}

/** If a map names its towns, any others lie beyond its edge, and its streets are not in them. */
function townsToGoBy(mapped: Town[], known: StoredTown[]): StoredTown[] {
  const namesItsTowns = mapped.some(({ isDistrict }) => !isDistrict);
  const others = namesItsTowns ? known.map((town) => ({ ...town, radiusM: null })) : known;
  return [...mapped.map(asStored), ...others];
}

function asStored(town: Town): StoredTown {
  return { ...town, detail: town.detail ?? '', radiusM: radiusOf(town) };
}

/** A map does not say which state a village is in, so it goes by the larger town nearby. */
function villageRows(villages: Town[], localityOf: LocalityOf): NameRow[] {
  return villages.map((village) => {
    const { label, where } = localityOf(village);
    return townRow({ detail: label, ...village }, where);
  });
}

function siteRows({ schools, help }: Region, localityOf: LocalityOf): NameRow[] {
  return [
    ...schools.map((school) => siteRow({ ...school, kind: 'school' }, localityOf)),
    ...help.flatMap(({ name, ...site }) => (name ? siteRow({ ...site, name }, localityOf) : [])),
  ];
}
