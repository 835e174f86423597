import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { Database } from '../../db/database';
import { allSources, removeSource } from '../../db/gazetteer-sources';
import { dateIn, kindIn } from '../lists/list-row';
import { importFile, regionName, sourceOf, type ImportOptions } from './import-file';
import { loadWorldTowns } from './load-bundled';
import { ImportError, type Progress, type Region } from './region';

const USAGE = `Usage: npm run gazetteer:import -- [OPTIONS] FILE...

FILE is an OpenStreetMap extract (.osm.pbf) or a list of help places (.csv or .tsv, or their .gz).

  --region NAME  Save under this name, in place of whatever has it. By default, the file's name
  --kind KIND    Every row of the list is a hospital, pharmacy, gas station or police
  --credit TEXT  Whom the app credits for the list
  --date DATE    The data's date, such as 2024-03, where the file gives none
  --list         Show what has been imported
  --remove NAME  Delete what was imported under this name`;

const OPTIONS = {
  region: { type: 'string' },
  kind: { type: 'string' },
  credit: { type: 'string' },
  date: { type: 'string' },
  list: { type: 'boolean' },
  remove: { type: 'string' },
  help: { type: 'boolean' },
} as const;

export interface Command {
  paths: string[];
  options: ImportOptions;
  isListing: boolean;
  toRemove: string | undefined;
}

type Print = (line: string) => void;

/** Paths are taken from `folder`. */
export function parseCommand(args: string[], folder: string): Command {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const { region, kind, credit, date, list, remove, help } = values;
  if (help || (positionals.length === 0 && !list && !remove)) throw new ImportError(USAGE);

  const paths = positionals.map((path) => resolve(folder, path));
  const options = { region, credit, kind: kind ? kindIn(kind) : undefined, asOf: dateIn(date) };
  const names = paths.map((path) => JSON.stringify(sourceOf(path, options)));
  if (new Set(names).size < names.length) {
    throw new ImportError('Two of the files would replace each other. Give each its own --region.');
  }
  return { paths, options, isListing: Boolean(list), toRemove: remove && regionName(remove) };
}

export async function runCommand(db: Database, command: Command, print: Print): Promise<void> {
  const { paths, options, isListing, toRemove } = command;
  if (toRemove) {
    if (!(await removeSource(db, toRemove)))
      throw new ImportError(`Nothing is named "${toRemove}".`);
    print(`Removed "${toRemove}".`);
  }
  // Streets are filed under the towns around them.
  if (paths.length > 0) await loadWorldTowns(db, print);
  for (const path of paths) await importAloud(db, path, options, print);
  if (!isListing) return;
  for (const { name, format, credit } of await allSources(db))
    print(`${name} (${format}): ${credit}`);
}

async function importAloud(
  db: Database,
  path: string,
  options: ImportOptions,
  print: Print,
): Promise<void> {
  print(`Importing ${path}`);
  try {
    const region = await importFile(db, path, { ...options, progress: progressTo(print) });
    print(`Saved as "${sourceOf(path, options).name}". ${summaryOf(region)}`);
  } catch (cause) {
    if (!(cause instanceof ImportError)) throw cause;
    throw new ImportError(`${cause.message}\nNothing was imported from ${path}`, { cause });
  }
}

/** A line for each fifth of a step, which reads as well in a log as on a terminal. */
function progressTo(print: Print): Progress {
  let last: string | undefined;
  return (step, share) => {
    const line = share === undefined ? `  ${step}` : `  ${step}: ${Math.floor(share * 5) * 20}%`;
    if (line !== last) print(line);
    last = line;
  };
}

function summaryOf({ houses, streets, schools, help }: Region): string {
  const streetNames = new Set(streets.map(({ name }) => name));
  const counts = [
    `Addresses: ${houses.length}`,
    `street names: ${streetNames.size}`,
    `schools: ${schools.length}`,
    `help places: ${help.length} (${help.filter(({ phone }) => phone).length} with a phone number)`,
  ];
  return `${counts.join(', ')}.`;
}
