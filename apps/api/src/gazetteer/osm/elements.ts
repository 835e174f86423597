import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import type { LatLon } from '@homeport/shared';
import { OSMTransform } from 'osm-pbf-parser-node';
import { ImportError } from '../import/region';

/** The tags that are read. Dropping the rest saves much of an import's memory. */
const KEYS = [
  ...(['addr:housenumber', 'addr:street', 'addr:place', 'addr:city'] as const),
  ...(['name', 'ref', 'brand', 'operator', 'phone', 'contact:phone'] as const),
  ...(['type', 'highway', 'place', 'population', 'amenity', 'access', 'disused'] as const),
  ...(['healthcare', 'healthcare:speciality', 'emergency', 'police'] as const),
];

export type Tags = Partial<Record<(typeof KEYS)[number], string>>;

export type OsmElement =
  | { type?: undefined; osmosis_replication_timestamp: number }
  | ({ type: 'node'; id: number; tags?: Tags } & LatLon)
  | { type: 'way'; id: number; refs: number[]; tags?: Tags }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[]; tags?: Tags };

/** Reads the file once through, a block of elements at a time. */
export async function* blocksOf(
  path: string,
  onProgress: (share: number) => void,
): AsyncGenerator<OsmElement[]> {
  const { size } = await stat(path);
  await requireHeader(path);
  const file = createReadStream(path);
  const parser = new OSMTransform({ withTags: { node: KEYS, way: KEYS, relation: KEYS } });
  try {
    // The parser throws from inside `write`. In a pipe, that would end the process.
    for await (const chunk of file) {
      parser.write(chunk);
      for (let block = parser.read(); block; block = parser.read()) yield block;
      onProgress(file.bytesRead / size);
    }
    await finished(parser.end().resume());
  } catch (cause) {
    throw new ImportError('The extract is cut short or damaged. Download it again.', { cause });
  }
}

async function requireHeader(path: string): Promise<void> {
  const opening = await createReadStream(path, { end: 64 }).toArray();
  if (!Buffer.concat(opening).includes('OSMHeader')) {
    throw new ImportError('This is not an OpenStreetMap extract in PBF format.');
  }
}
