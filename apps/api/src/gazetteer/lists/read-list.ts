import { readFile, stat } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import type { HelpKind } from '@homeport/shared';
import Papa from 'papaparse';
import { ImportError, type HelpSite } from '../import/region';
import { isOpenToThePublic, tidyText } from '../import/tidy';
import { columnFinder, type Column } from './columns';
import { siteIn } from './list-row';

const MAX_LIST_MB = 100;
const MAX_LIST_BYTES = MAX_LIST_MB * 1024 * 1024;
const DELIMITERS = ['\t', ',', ';', '|'];
const ROWS_SEARCHED_FOR_HEADER = 30;
const PROBLEMS_SHOWN = 5;
const BLANK = /^(-|#?n\/?a|nan|null|none|unknown|not available)$/i;

interface Table {
  positionOf(column: Column): number;
  width: number;
  /** Numbered as a spreadsheet numbers them. */
  rows: { number: number; cells: string[] }[];
}

/** Reads a CSV or TSV list of help places. With `kind`, every row is of that kind. */
export async function readList(path: string, kind?: HelpKind): Promise<HelpSite[]> {
  return sitesIn(await readText(path), kind);
}

export function sitesIn(text: string, kind?: HelpKind): HelpSite[] {
  const table = tableIn(text);
  if (table.positionOf('name') < 0) throw new ImportError('The list has no "name" column.');
  if (!kind && table.positionOf('kind') < 0) {
    throw new ImportError('The list has no "kind" column. Add one, or pass --kind.');
  }

  const sites: HelpSite[] = [];
  const problems: string[] = [];
  for (const { number, cells } of table.rows) {
    try {
      sites.push(siteIn(cellReader(table, cells), kind));
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      problems.push(`Row ${number}: ${error.message}`);
    }
  }
  if (problems.length === 0) return sites.filter(isOpenToThePublic);

  const unshown = problems.splice(PROBLEMS_SHOWN).length;
  if (unshown > 0) problems.push(`And ${unshown} more.`);
  throw new ImportError(problems.join('\n'));
}

function cellReader(table: Table, cells: string[]): (column: Column) => string | undefined {
  if (cells.slice(table.width).some(tidyText)) {
    throw new ImportError('It has more cells than the header. Does a name need quotes?');
  }
  return (column) => {
    const text = tidyText(cells[table.positionOf(column)]);
    return text && BLANK.test(text) ? undefined : text;
  };
}

/** The header is the first row that names both coordinates. A title may stand above it. */
function tableIn(saved: string): Table {
  const text = saved.replace(/\r\n?/g, '\n');
  for (const delimiter of DELIMITERS) {
    const opening = Papa.parse<string[]>(text, {
      delimiter,
      preview: ROWS_SEARCHED_FOR_HEADER,
    }).data;
    const header = opening.find(isHeader);
    if (!header) continue;

    const rows = rowsIn(text, delimiter)
      .map((cells, index) => ({ number: index + 1, cells }))
      .slice(opening.indexOf(header) + 1)
      .filter(({ cells }) => cells.some(tidyText) && cells.join() !== header.join());
    const short = rows.filter(({ cells }) => cells.length < header.length);
    if (short.length === 1 && short[0] === rows.at(-1) && !text.endsWith('\n')) {
      throw new ImportError('The list ends in the middle of a row. Is it cut short?');
    }
    return { positionOf: columnFinder(header), width: header.length, rows };
  }
  throw new ImportError('The list has no header row with "lat" and "lon" columns.');
}

function isHeader(cells: string[]): boolean {
  const positionOf = columnFinder(cells);
  return positionOf('lat') >= 0 && positionOf('lon') >= 0;
}

function rowsIn(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const [error] = errors;
  if (error) throw new ImportError(`Row ${(error.row ?? 0) + 1}: ${error.message}.`);
  return data;
}

async function readText(path: string): Promise<string> {
  const { size } = await stat(path);
  if (size > MAX_LIST_BYTES) throw new ImportError(`The list is over ${MAX_LIST_MB} MB. Split it.`);
  const saved = await readFile(path);
  const bytes = /\.gz$/i.test(path) ? unzipped(saved) : saved;
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportError('The list is not UTF-8 text. Save it as "CSV UTF-8".', { cause });
  }
}

function unzipped(bytes: Buffer): Buffer {
  try {
    return gunzipSync(bytes, { maxOutputLength: MAX_LIST_BYTES });
  } catch (cause) {
    const reason = `The list is cut short, is not gzip, or unpacks to over ${MAX_LIST_MB} MB.`;
    throw new ImportError(reason, { cause });
  }
}
