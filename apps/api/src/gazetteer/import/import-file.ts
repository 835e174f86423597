import { statSync } from 'node:fs';
import { basename } from 'node:path';
import type { HelpKind } from '@homeport/shared';
import type { Database } from '../../db/database';
import type { Source } from '../../db/gazetteer-sources';
import { readList } from '../lists/read-list';
import { readExtract } from '../osm/read-extract';
import { emptyRegion, ImportError, type Progress, type Region } from './region';
import { saveRegion } from './save-region';

const EXTRACT_ENDING = /(\.osm)?( ?\(\d+\))?\.pbf$/i;
const LIST_ENDING = /\.(csv|tsv|txt)(( ?\(\d+\))?\.gz)?$/i;
/** What download sites and browsers add to a name: a date, "latest", or "(1)". */
const EDITION = /([-_ ](latest|\d{4}(-\d\d){1,2}|\d{6}|\d{8}))?( ?\(\d+\))?$/i;

export interface ImportOptions {
  /** The name to save under. By default it comes from the file's. */
  region?: string;
  credit?: string;
  kind?: HelpKind;
  /** For help places that the file does not date. */
  asOf?: string;
  fingerprint?: string;
  progress?: Progress;
}

export function isImportable(path: string): boolean {
  return EXTRACT_ENDING.test(path) || LIST_ENDING.test(path);
}

/** A newer edition of a file gets the same name, and so replaces the older. */
export function sourceOf(path: string, options: ImportOptions = {}): Source {
  const isExtract = EXTRACT_ENDING.test(path);
  const stem = basename(path).replace(isExtract ? EXTRACT_ENDING : LIST_ENDING, '');
  const name = regionName(options.region ?? stem.replace(EDITION, ''));
  return {
    name,
    format: isExtract ? 'extract' : 'list',
    credit: isExtract ? '© OpenStreetMap contributors' : (options.credit ?? name),
    fingerprint: options.fingerprint,
  };
}

export function regionName(typed: string): string {
  return typed
    .trim()
    .toLowerCase()
    .replace(/[\s_]+/g, '-');
}

/** Reads the whole file before it changes anything. Gives what was saved. */
export async function importFile(
  db: Database,
  path: string,
  options: ImportOptions = {},
): Promise<Region> {
  const region = await readRegion(path, options);
  if (Object.values(region).every((found) => found.length === 0)) {
    throw new ImportError('The file holds no addresses, streets or help places.');
  }
  for (const site of region.help) site.asOf ??= options.asOf;

  options.progress?.('Saving');
  await saveRegion(db, sourceOf(path, options), region);
  return region;
}

async function readRegion(path: string, { kind, progress }: ImportOptions): Promise<Region> {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
    throw new ImportError('There is no such file.');
  }
  if (EXTRACT_ENDING.test(path)) return readExtract(path, progress);
  if (LIST_ENDING.test(path)) return { ...emptyRegion(), help: await readList(path, kind) };
  throw new ImportError('The name must end in .osm.pbf, .csv, .tsv, .csv.gz or .tsv.gz.');
}
