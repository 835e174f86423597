import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { checked } from '../../src/core/checked';
import { UserError } from '../../src/core/errors';
import type { RawFix } from '../../src/ports/locator';
import { explaining } from './explaining';
import { Latitude, Longitude, Time } from './numbers';

const HEADER = 'ts_ms,lat,lon,accuracy_m,speed_mps';
/** A phone always gives an accuracy, but a GPS logger may not. */
const ASSUMED_ACCURACY_M = 20;

function numberOrBlank(name: string): z.ZodType<number | undefined, string> {
  const error = `${name} must be a number, or blank.`;
  return z
    .string(error)
    .transform((text) => (text === '' ? undefined : Number(text)))
    .pipe(z.number(error).optional());
}

const Row = z
  .tuple([Time, Latitude, Longitude, numberOrBlank('The accuracy'), numberOrBlank('The speed')], {
    error: `A row has five fields: ${HEADER}.`,
  })
  .transform(([ts, lat, lon, accuracyM = ASSUMED_ACCURACY_M, speedMps]): RawFix => ({
    ts,
    lat,
    lon,
    accuracyM,
    speedMps,
  }));

export function readTrace(file: string): RawFix[] {
  return explaining(file, () => parseTrace(readFileSync(file, 'utf8')));
}

export function parseTrace(text: string): RawFix[] {
  const [header = '', ...lines] = text.split('\n');
  if (fieldsOf(header).join().toLowerCase() !== HEADER) {
    throw new UserError(`The first line must be ${HEADER}.`);
  }
  return lines.flatMap((line, index) =>
    line.trim() === '' ? [] : explaining(`line ${index + 2}`, () => checked(Row, fieldsOf(line))),
  );
}

/** Trimming also takes off the byte order mark and carriage returns that a spreadsheet saves. */
function fieldsOf(line: string): string[] {
  return line.split(',').map((field) => field.replaceAll('"', '').trim());
}
