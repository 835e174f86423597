import {
  HISTORY_TYPES,
  historyStartTs,
  RECORDS_PER_PAGE,
  TRUST_TYPES,
  type RecordPage,
  type StoredRecord,
} from '@homeport/shared';
import { and, asc, desc, eq, gt, gte, inArray, lte, notInArray, or, sql } from 'drizzle-orm';
import type { Caller } from './circle-lock';
import type { Database, Queryable } from './database';
import { standingRecords } from './record-log';
import { readRoster, requireSeat } from './rosters';
import { circles } from './schema/circles';
import { records } from './schema/records';
import { findSubscription } from './subscriptions';

const { id, type, senderId, ts, envelope } = records;
const STORED_RECORD = { id, type, senderId, ts, envelope };
const IS_STANDING = sql`${records.isStanding}`;

export async function readTrustRecords(
  db: Queryable,
  circleId: string,
  afterTs: number,
): Promise<StoredRecord[]> {
  return db
    .select(STORED_RECORD)
    .from(records)
    .where(and(standingRecords(circleId, ...TRUST_TYPES), gt(ts, afterTs)))
    .orderBy(asc(ts));
}

/** The newest page of them. The log brings any others. */
export async function readLiveAlerts(db: Queryable, circleId: string): Promise<StoredRecord[]> {
  const newestFirst = await db
    .select(STORED_RECORD)
    .from(records)
    .where(standingRecords(circleId, 'alert'))
    .orderBy(desc(ts))
    .limit(RECORDS_PER_PAGE);
  return newestFirst.reverse();
}

/** The circle's current state, and its history from the day that the caller joined. */
export async function readRecordPage(
  db: Database,
  { deviceId, circleId, now }: Caller,
  afterTs: number,
): Promise<RecordPage> {
  const me = requireSeat(await readRoster(db, circleId), deviceId);
  const keptFromTs = historyStartTs(await findSubscription(db, circleId), now);
  const [circle] = await db.select().from(circles).where(eq(circles.id, circleId));
  const lastTs = circle?.lastRecordTs ?? afterTs;

  const page = await db
    .select(STORED_RECORD)
    .from(records)
    .where(
      and(
        eq(records.circleId, circleId),
        gt(ts, afterTs),
        lte(ts, lastTs),
        or(IS_STANDING, gte(ts, me.joinedTs)),
        or(notInArray(type, HISTORY_TYPES), gte(ts, keptFromTs)),
      ),
    )
    .orderBy(asc(ts))
    .limit(RECORDS_PER_PAGE);

  const endOfFullPage = page[RECORDS_PER_PAGE - 1];
  return { records: page, cursorTs: endOfFullPage?.ts ?? lastTs, hasMore: Boolean(endOfFullPage) };
}
