import type { LatLon, SearchMatch } from '@homeport/shared';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Phrase } from '../gazetteer/terms';
import type { Database } from './database';
import { houses, names } from './schema/gazetteer';

const NAMES_CONSIDERED = 200;

// A rank is a name's weight with these added, so one point is worth ten times the population.
const WHOLE_NAME_TYPED = 3;
const EVERY_WORD_IN_NAME = 3;
const HAS_THE_HOUSE = 2;
const LOST_PER_TENFOLD_DISTANCE = 2.5;

/** From the middle of a cell to its corner. The phone may be anywhere within it. */
const EQUALLY_NEAR_DEG = 0.36;
const EQUALLY_FAR_DEG = 10;

/** The best matches first. A street that has a typed number gives that house. */
export function findMatches(db: Database, phrase: Phrase, near?: LatLon): Promise<SearchMatch[]> {
  const { sourceId, id, kind, name, detail, lat, lon, words } = names;
  const score = sql<number>`${scoreOf(phrase)} - ${remotenessFrom(near)}`.as('score');
  const best = db
    .select({ sourceId, id, kind, name, detail, lat, lon, words, score })
    .from(names)
    .where(sql`${names.terms} @@ ${phrase.matches}::tsquery`)
    .orderBy(desc(score))
    .limit(NAMES_CONSIDERED)
    .as('best');

  const house = db
    .select({ number: houses.number, lat: houses.lat, lon: houses.lon })
    .from(houses)
    .where(
      and(
        eq(houses.sourceId, best.sourceId),
        eq(houses.streetId, best.id),
        inArray(houses.key, phrase.numbers),
        // In "Route 66" the number belongs to the street, unless it was typed twice.
        sql`cardinality(array_positions(${sql.param(phrase.words)}::text[], ${houses.key}))
            > cardinality(array_positions(${best.words}, ${houses.key}))`,
      ),
    )
    .orderBy(sql`array_position(${sql.param(phrase.numbers)}::text[], ${houses.key})`)
    .limit(1)
    .as('house');

  const total = sql`${best.score} + ${pointsIf(sql`${house.number} is not null`, HAS_THE_HOUSE)}`;
  return db
    .select({
      kind: best.kind,
      name: sql<string>`concat_ws(' ', ${house.number}, ${best.name})`,
      detail: best.detail,
      lat: sql<number>`coalesce(${house.lat}, ${best.lat})`,
      lon: sql<number>`coalesce(${house.lon}, ${best.lon})`,
      rank: sql<number>`round(${total})::int`,
    })
    .from(best)
    .leftJoinLateral(house, sql`true`)
    .orderBy(desc(total), best.name);
}

function scoreOf({ words, matchesName, matchesOtherName }: Phrase): SQL {
  const isOtherName = sql`${names.terms} @@ ${matchesOtherName}::tsquery`;
  const isWholeName = sql`${names.words} <@ ${sql.param(words)}::text[]`;
  const isAllInName = sql`${names.terms} @@ ${matchesName}::tsquery`;
  // A great city's other names are in daily use, and a small town's are mostly history.
  return sql`${names.weight} + greatest(
    ${pointsIf(isWholeName, WHOLE_NAME_TYPED)} + ${pointsIf(isAllInName, EVERY_WORD_IN_NAME)},
    ${pointsIf(isOtherName, sql`(${names.weight} - 1)`)})`;
}

function pointsIf(condition: SQL, points: number | SQL): SQL {
  return sql`(${condition})::int * ${points}`;
}

function remotenessFrom(near: LatLon | undefined): SQL {
  if (!near) return sql`0`;
  const squeeze = Math.cos((near.lat * Math.PI) / 180);
  const degrees = sql`point(${names.lon} * ${squeeze}, ${names.lat})
    <-> point(${near.lon * squeeze}, ${near.lat})`;
  const timesFarther = sql`least(${degrees}, ${EQUALLY_FAR_DEG}) / ${EQUALLY_NEAR_DEG}`;
  return sql`${LOST_PER_TENFOLD_DISTANCE} * log(greatest(1, ${timesFarther}))`;
}
