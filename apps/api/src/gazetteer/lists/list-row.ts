import { HelpKind } from '@homeport/shared';
import { ImportError, type HelpSite } from '../import/region';
import { specialtyIn, tidyPhone } from '../import/tidy';
import { plainWords } from '../words';
import type { Column } from './columns';

const KIND_WORDS: Record<HelpKind, RegExp> = {
  hospital: /^hospitals?$/,
  pharmacy: /^(pharmacy|pharmacies|drug ?stores?|chemists?)$/,
  fuel: /^(fuel|gas|petrol|filling)( stations?)?$/,
  police: /^(police|sheriff)( stations?| departments?)?$/,
};
const YES = /^(yes|y|true|1|x)$/i;
const NO = /^(no|n|false|0)$/i;
const KEPT_IN_CAPITALS = /^([NS][EW]|PO|US|VA|DC|CVS|BP|II|III)$/;

/** `cell` gives a column's text, or nothing if it is blank. */
export function siteIn(
  cell: (column: Column) => string | undefined,
  listKind?: HelpKind,
): HelpSite {
  const kind = listKind ?? kindIn(cell('kind') ?? '');
  const lat = degreesIn(cell('lat'), 'latitude');
  const lon = degreesIn(cell('lon'), 'longitude');
  if (lat === 0 && lon === 0) throw new ImportError('0, 0 is not a real position.');

  const name = withoutShouting(cell('name'));
  const address = [cell('address'), cell('town')].flatMap((part) => withoutShouting(part) ?? []);
  const site = {
    kind,
    name,
    lat,
    lon,
    address: address.join(', ').replace(/,? P\.? ?O\.? Box \w+/i, '') || undefined,
    phone: phoneIn(cell('phone')),
    asOf: dateIn(cell('date')),
  };
  if (kind !== 'hospital') return site;
  const specialty = specialtyIn(cell('specialty')) ?? specialtyIn(name);
  return { ...site, specialty, hasEmergencyRoom: yesOrNoIn(cell('emergency')) };
}

export function kindIn(text: string): HelpKind {
  const kind = HelpKind.options.find((option) =>
    KIND_WORDS[option].test(plainWords(text).join(' ')),
  );
  if (kind) return kind;
  throw new ImportError(`The kind "${text}" is not hospital, pharmacy, gas station or police.`);
}

/** Takes "-77.08", "-77,08" and "77.08° W". */
function degreesIn(text: string | undefined, axis: 'latitude' | 'longitude'): number {
  if (!text) throw new ImportError(`The ${axis} is missing.`);
  const [limit, sides] = axis === 'latitude' ? [90, 'NS'] : [180, 'EW'];
  const [, minus, digits, side = ''] =
    /^(?:([-−–])|\+)? ?(\d*[.,]?\d+) ?°? ?([NSEW])?$/.exec(text.toUpperCase()) ?? [];
  const degrees = Number(digits?.replace(',', '.'));
  if (!(degrees <= limit) || !sides.includes(side)) {
    throw new ImportError(
      `The ${axis} "${text}" is not decimal degrees from -${limit} to ${limit}.`,
    );
  }
  return minus || side === 'S' || side === 'W' ? -degrees : degrees;
}

function phoneIn(text: string | undefined): string | undefined {
  if (text && /\dE\+\d/i.test(text)) {
    throw new ImportError(`A spreadsheet has rounded the phone number "${text}". Save it as text.`);
  }
  return tidyPhone(text?.replace(/^(\+?\d+)[.,]0+$/, '$1'));
}

function yesOrNoIn(text: string | undefined): boolean | undefined {
  if (!text) return undefined;
  if (YES.test(text) || NO.test(text)) return YES.test(text);
  throw new ImportError(`"${text}" under emergency is not yes or no.`);
}

/** Keeps the month only where the year comes first, since 01/02/2024 may be either of two. */
export function dateIn(text: string | undefined): string | undefined {
  if (!text) return undefined;
  const [, year, month] = /^((?:19|20)\d\d)[-/.](0?[1-9]|1[0-2])(?!\d)/.exec(text) ?? [];
  if (year && month) return `${year}-${month.padStart(2, '0')}`;
  const [yearAlone] = /\b(19|20)\d\d\b/.exec(text) ?? [];
  if (yearAlone) return yearAlone;
  throw new ImportError(`The date "${text}" has no four-digit year. Write it like 2024-03.`);
}

/** Official lists are often all in capitals. */
function withoutShouting(text: string | undefined): string | undefined {
  if (text !== text?.toUpperCase()) return text;
  return text
    ?.replace(/[\p{L}\d]+(['’]S\b)?/gu, (word) =>
      KEPT_IN_CAPITALS.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
    )
    .replace(/(?<= )(Of|And|At|For|The)(?= )/g, (word) => word.toLowerCase());
}
