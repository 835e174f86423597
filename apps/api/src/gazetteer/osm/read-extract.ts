import { SECOND_MS } from '@homeport/shared';
import { emptyRegion, ImportError, type Progress, type Region } from '../import/region';
import { blocksOf, type OsmElement, type Tags } from './elements';
import { addFeature, isWanted } from './features';
import { createNodeSpots } from './node-spots';

/** A way or an area whose nodes have yet to be found. */
interface Outline {
  tags: Tags;
  refs: number[];
}

type Pass = (step: string, visit: (element: OsmElement) => void) => Promise<void>;

/**
 * A file lists nodes, then the ways made of them, then the relations made of those. It is read
 * once for each, in the opposite order, so that only what is wanted is ever held.
 */
export async function readExtract(path: string, progress?: Progress): Promise<Region> {
  const pass: Pass = async (step, visit) => {
    for await (const block of blocksOf(path, (share) => progress?.(step, share)))
      block.forEach(visit);
  };
  const relations = await readRelations(pass);
  const outlines = await readWays(pass, relations);

  const region = emptyRegion();
  const spots = createNodeSpots(outlines.map(({ refs }) => refs));
  await pass('Reading points', (node) => {
    if (node.type !== 'node') return;
    spots.set(node.id, node);
    const tags = relations.tagsOf(node);
    if (isWanted(tags)) addFeature(region, tags, [{ lat: node.lat, lon: node.lon }]);
  });

  for (const { tags, refs } of outlines) {
    // An extract that was cut along a border lacks the nodes beyond it.
    const outline = refs.flatMap((ref) => spots.get(ref) ?? []);
    if (outline.length > 0) addFeature(region, tags, outline);
  }
  return { ...region, help: region.help.map((site) => ({ ...site, asOf: relations.asOf })) };
}

interface Relations {
  /** The date in the file's header. */
  asOf: string | undefined;
  areasByWay: Map<number, Outline>;
  /** Some houses are given their street by a relation, and not by a tag. */
  tagsOf(element: { type: string; id: number; tags?: Tags }): Tags | undefined;
}

async function readRelations(pass: Pass): Promise<Relations> {
  const areasByWay = new Map<number, Outline>();
  const streetsByHouse = new Map<string, string | undefined>();
  let asOf: string | undefined;

  await pass('Reading areas', (element) => {
    if (element.type === undefined) asOf = monthOf(element.osmosis_replication_timestamp);
    if (element.type !== 'relation' || !element.tags) return;
    const { tags, members } = element;
    const area = isWanted(tags) && !tags.highway && !tags.place ? { tags, refs: [] } : undefined;
    for (const { type, ref, role } of members) {
      if (area && type === 'way' && role !== 'inner') areasByWay.set(ref, area);
      if (tags.type === 'associatedStreet') streetsByHouse.set(`${type} ${ref}`, tags.name);
    }
  });

  return {
    asOf,
    areasByWay,
    tagsOf({ type, id, tags }) {
      if (!tags?.['addr:housenumber'] || tags['addr:street']) return tags;
      return { ...tags, 'addr:street': streetsByHouse.get(`${type} ${id}`) };
    },
  };
}

async function readWays(pass: Pass, { areasByWay, tagsOf }: Relations): Promise<Outline[]> {
  const outlines = [...new Set(areasByWay.values())];
  let hasWays = false;

  await pass('Reading streets and buildings', (way) => {
    if (way.type !== 'way') return;
    hasWays = true;
    areasByWay.get(way.id)?.refs.push(...way.refs);
    const tags = tagsOf(way);
    if (isWanted(tags)) outlines.push({ tags, refs: way.refs });
  });

  // The format has no end mark, so a file cut exactly between two blocks reads without an error.
  if (!hasWays) throw new ImportError('The extract has no streets or buildings. Is it cut short?');
  return outlines;
}

function monthOf(seconds: number): string | undefined {
  return seconds > 0 ? new Date(seconds * SECOND_MS).toISOString().slice(0, 7) : undefined;
}
