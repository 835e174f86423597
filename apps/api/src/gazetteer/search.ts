import {
  distanceM,
  HELP_CELL_DEG,
  MATCHES_SHOWN,
  middleOfCell,
  type SearchMatch,
  type SearchQuery,
} from '@homeport/shared';
import type { Database } from '../db/database';
import { findMatches } from '../db/gazetteer-search';
import { phraseOf } from './terms';
import { standardWords } from './words';

const APARTMENT =
  /(\b(apt|apartment|flat|suite|unit)\b[.\s#]*|(?<=\S\s*)#\s*)([a-z]?\d+[a-z]?|[a-z])\b/gi;
const SAME_TOWN_M = 10_000;
const SAME_SITE_M = 200;

export async function search(db: Database, { text, near }: SearchQuery): Promise<SearchMatch[]> {
  const middle = near && middleOfCell(near, HELP_CELL_DEG);
  for (const reading of readingsOf(text)) {
    const phrase = phraseOf(reading);
    const matches = phrase ? await findMatches(db, phrase, middle) : [];
    if (matches.length > 0) return bestOf(withoutRepeats(matches));
  }
  return [];
}

/** A whole postal address may say more than we know. Failing all of it, less of it is tried. */
function readingsOf(text: string): Set<string> {
  const parts = text
    .replace(APARTMENT, '')
    .split(/[,\n]/)
    .filter((part) => part.trim() !== '');
  const [first = '', second = '', ...rest] = parts;
  const readings = [parts, [first, second], [second, ...rest], [second], [first]];
  return new Set(readings.map((reading) => reading.join(' ').trim()));
}

/** With all that tie for the last place, since the phone breaks ties by distance. */
function bestOf(matches: SearchMatch[]): SearchMatch[] {
  const lastRank = matches[MATCHES_SHOWN - 1]?.rank ?? -Infinity;
  return matches.filter(({ rank }) => rank >= lastRank);
}

/** Two sources may know the same place. */
function withoutRepeats(matches: SearchMatch[]): SearchMatch[] {
  const kept = new Map<string, SearchMatch[]>();
  return matches.filter((match) => {
    const key = [match.kind, ...standardWords(match.name)].join();
    const namesakes = kept.get(key) ?? [];
    if (namesakes.some((other) => isSamePlace(match, other))) return false;
    kept.set(key, [...namesakes, match]);
    return true;
  });
}

function isSamePlace(match: SearchMatch, namesake: SearchMatch): boolean {
  const isWide =
    match.kind === 'town' || (match.kind === 'street' && match.detail === namesake.detail);
  return distanceM(match, namesake) <= (isWide ? SAME_TOWN_M : SAME_SITE_M);
}
