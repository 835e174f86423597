import {
  historyStartTs,
  POINTS_PER_PAGE,
  sharingStateOf,
  type PointPage,
  type StoredPoint,
} from '@homeport/shared';
import { and, asc, desc, eq, gt, sql } from 'drizzle-orm';
import type { Caller } from './circle-lock';
import type { Database, Queryable } from './database';
import type { PointIds } from './news';
import { prepared } from './prepared';
import { readRoster, requireSeat } from './rosters';
import { members } from './schema/circles';
import { points, US_PER_MS } from './schema/points';
import { findSubscription } from './subscriptions';

const IS_NEWER = gt(points.receivedUs, sql.placeholder('afterUs'));

const latestPoints = prepared('latest points', (db) => {
  const latest = db
    .select()
    .from(points)
    .where(and(eq(points.memberId, members.id), IS_NEWER))
    .orderBy(desc(points.receivedUs))
    .limit(1)
    .as('latest');
  const { id, memberId, receivedUs, envelope } = latest;
  return db
    .select({ id, memberId, receivedUs, envelope })
    .from(members)
    .crossJoinLateral(latest)
    .where(sql`${members.id} = any(${sql.placeholder('memberIds')})`);
});

export function readLatestPoints(
  db: Queryable,
  memberIds: string[],
  keptFromTs: number,
): Promise<StoredPoint[]> {
  return latestPoints(db).execute({ memberIds, afterUs: keptFromTs * US_PER_MS });
}

/** Gives them by member id and point id. */
export async function readPointsById(
  db: Database,
  batches: PointIds[],
): Promise<Map<string, StoredPoint>> {
  const wanted = sql`select * from unnest(
    ${sql.param(batches.flatMap(({ memberId, ids }) => ids.map(() => memberId)))}::uuid[],
    ${sql.param(batches.flatMap(({ ids }) => ids))}::uuid[]
  )`;
  const found = await db
    .select()
    .from(points)
    .where(sql`(${points.memberId}, ${points.id}) in (${wanted})`);
  return new Map(found.map((point) => [point.memberId + point.id, point]));
}

const pointPage = prepared('point page', (db) =>
  db
    .select()
    .from(points)
    .where(and(eq(points.memberId, sql.placeholder('memberId')), IS_NEWER))
    .orderBy(asc(points.receivedUs))
    .limit(POINTS_PER_PAGE),
);

/** One member's points since the caller joined, within the tier's window. None while paused. */
export async function readPointPage(
  db: Database,
  { deviceId, circleId, now }: Caller,
  memberId: string,
  afterUs: number,
): Promise<PointPage> {
  const roster = await readRoster(db, circleId);
  const me = requireSeat(roster, deviceId);
  const member = roster.find((seat) => seat.id === memberId);
  if (!member || sharingStateOf(member, now) === 'paused') return { points: [], hasMore: false };

  const keptFromTs = historyStartTs(await findSubscription(db, circleId), now);
  const fromUs = Math.max(afterUs, me.joinedTs * US_PER_MS - 1, keptFromTs * US_PER_MS);
  const page = await pointPage(db).execute({ memberId, afterUs: fromUs });
  return { points: page, hasMore: page.length === POINTS_PER_PAGE };
}
