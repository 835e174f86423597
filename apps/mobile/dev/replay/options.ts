import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { LatLon } from '@homeport/shared';
import { z } from 'zod';
import { UserError } from '../../src/core/errors';
import { explaining } from './explaining';
import { Latitude, Longitude, Time, written } from './numbers';
import { checked } from '../../src/core/checked';

const USAGE = 'Usage: npm run -s replay -- TRACE.csv [--until=MS] [--place=LAT,LON,RADIUS_M]...';
const FLAGS = { until: { type: 'string' }, place: { type: 'string', multiple: true } } as const;

const PlaceFields = z
  .tuple([Latitude, Longitude, written('The radius', 1, 100_000)], 'Give LAT,LON,RADIUS_M.')
  .transform(([lat, lon, radiusM]) => ({ lat, lon, radiusM }));

export interface ReplayOptions {
  untilTs?: number;
  places: (LatLon & { radiusM: number })[];
}

export function readOptions(args: string[]): ReplayOptions & { file: string } {
  const { values, positionals } = explaining('Bad option', () =>
    parseArgs({ args, options: FLAGS, allowPositionals: true }),
  );
  const [file, ...extra] = positionals;
  if (file === undefined || extra.length > 0) throw new UserError(`Name one trace.\n${USAGE}`);

  const { until, place = [] } = values;
  return {
    // npm runs a script from the project's root, wherever it was called.
    file: resolve(process.env.INIT_CWD ?? '.', file),
    untilTs: explaining(`--until=${until}`, () => checked(Time.optional(), until)),
    places: place.map((text) =>
      explaining(`--place=${text}`, () => checked(PlaceFields, text.split(','))),
    ),
  };
}
