import {
  HISTORY_TYPES,
  historyStartTs,
  MAX_RECORD_PAGE_CHARS,
  RECORDS_PER_PAGE,
  TRUST_TYPES,
  type RecordPage,
  type StoredRecord,
} from '@homeport/shared';
import { and, asc, desc, eq, gt, gte, inArray, lte, notInArray, or, sql } from 'drizzle-orm';
import type { Caller } from './circle-lock';
import { requireCircle } from './circles';
import type { Database, Queryable } from './database';
import { prepared } from './prepared';
import { readRoster, requireSeat } from './rosters';
import { records } from './schema/records';
import { findSubscription } from './subscriptions';

const { id, type, senderId, ts, envelope } = records;
const STORED_RECORD = { id, type, senderId, ts, envelope };
const IS_STANDING = sql`${records.isStanding}`;
const IS_OF_CIRCLE = eq(records.circleId, sql.placeholder('circleId'));
const IS_UNREAD = gt(ts, sql.placeholder('afterTs'));

const trustRecords = prepared('trust records', (db) =>
  db
    .select(STORED_RECORD)
    .from(records)
    .where(and(IS_OF_CIRCLE, inArray(type, TRUST_TYPES), IS_STANDING, IS_UNREAD))
    .orderBy(asc(ts)),
);

export function readTrustRecords(
  db: Queryable,
  circleId: string,
  afterTs: number,
): Promise<StoredRecord[]> {
  return trustRecords(db).execute({ circleId, afterTs });
}

const newestLiveAlerts = prepared('live alerts', (db) =>
  db
    .select(STORED_RECORD)
    .from(records)
    .where(and(IS_OF_CIRCLE, eq(type, 'alert'), IS_STANDING))
    .orderBy(desc(ts))
    .limit(RECORDS_PER_PAGE),
);

/** The newest page of them. The log brings any others. */
export async function readLiveAlerts(db: Queryable, circleId: string): Promise<StoredRecord[]> {
  return (await newestLiveAlerts(db).execute({ circleId })).reverse();
}

const recordPage = prepared('record page', (db) =>
  db
    .select(STORED_RECORD)
    .from(records)
    .where(
      and(
        IS_OF_CIRCLE,
        IS_UNREAD,
        lte(ts, sql.placeholder('lastTs')),
        or(IS_STANDING, gte(ts, sql.placeholder('joinedTs'))),
        or(notInArray(type, HISTORY_TYPES), gte(ts, sql.placeholder('keptFromTs'))),
      ),
    )
    .orderBy(asc(ts))
    .limit(RECORDS_PER_PAGE),
);

/** The circle's current state, and its history from the moment that the caller joined. */
export async function readRecordPage(
  db: Database,
  { deviceId, circleId, now }: Caller,
  afterTs: number,
): Promise<RecordPage> {
  const { joinedTs } = requireSeat(await readRoster(db, circleId), deviceId);
  const keptFromTs = historyStartTs(await findSubscription(db, circleId), now);
  const { lastRecordTs: lastTs } = await requireCircle(db, circleId);
  const found = await recordPage(db).execute({ circleId, afterTs, lastTs, joinedTs, keptFromTs });

  const page = asManyAsFit(found);
  const isFull = page.length < found.length || page.length === RECORDS_PER_PAGE;
  const endOfFullPage = isFull ? page.at(-1) : undefined;
  return { records: page, cursorTs: endOfFullPage?.ts ?? lastTs, hasMore: isFull };
}

function asManyAsFit(found: StoredRecord[]): StoredRecord[] {
  let chars = 0;
  for (const [index, record] of found.entries()) {
    chars += record.envelope.length;
    if (chars > MAX_RECORD_PAGE_CHARS) return found.slice(0, index);
  }
  return found;
}
