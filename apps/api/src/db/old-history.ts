import { HISTORY_TYPES, type Subscription } from '@homeport/shared';
import { and, asc, eq, gt, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './database';
import { members } from './schema/circles';
import { points, US_PER_MS } from './schema/points';
import { records } from './schema/records';
import { subscriptions } from './schema/subscriptions';

const ROWS_PER_BATCH = 200;
const IS_HISTORY = inArray(records.type, HISTORY_TYPES);

/** A member with points, or a circle with trips or place events. */
export interface HistoryOwner {
  id: string;
  /** Null for a member who left while points of theirs were being stored. */
  circleId: string | null;
  subscription: Subscription | null;
}

export interface HistoryTable {
  /** Owners come in the order of their ids. */
  nextOwner(db: Database, afterId?: string): Promise<HistoryOwner | undefined>;
  /** Says whether more may be left to delete. */
  deleteBatch(db: Database, ownerId: string, beforeTs: number): Promise<boolean>;
}

export const pointHistory: HistoryTable = {
  async nextOwner(db, afterId) {
    const [owner] = await db
      .select({ id: points.memberId, circleId: members.circleId, subscription: subscriptions })
      .from(points)
      .leftJoin(members, eq(members.id, points.memberId))
      .leftJoin(subscriptions, eq(subscriptions.circleId, members.circleId))
      .where(afterId ? gt(points.memberId, afterId) : undefined)
      .orderBy(asc(points.memberId))
      .limit(1);
    return owner;
  },

  deleteBatch(db, memberId, beforeTs) {
    const isOld = lt(points.receivedUs, beforeTs * US_PER_MS);
    return deleteSome(db, points, and(eq(points.memberId, memberId), isOld));
  },
};

export const recordHistory: HistoryTable = {
  async nextOwner(db, afterId) {
    const [owner] = await db
      .select({ id: records.circleId, circleId: records.circleId, subscription: subscriptions })
      .from(records)
      .leftJoin(subscriptions, eq(subscriptions.circleId, records.circleId))
      .where(and(IS_HISTORY, afterId ? gt(records.circleId, afterId) : undefined))
      .orderBy(asc(records.circleId))
      .limit(1);
    return owner;
  },

  deleteBatch(db, circleId, beforeTs) {
    const isOld = and(IS_HISTORY, lt(records.ts, beforeTs));
    return deleteSome(db, records, and(eq(records.circleId, circleId), isOld));
  },
};

/** DELETE takes no LIMIT, so it goes by row address. Rows that another instance has are skipped. */
async function deleteSome(db: Database, table: PgTable, where: SQL | undefined): Promise<boolean> {
  const batch = db
    .select({ address: sql`ctid` })
    .from(table)
    .where(where)
    .limit(ROWS_PER_BATCH)
    .for('update', { skipLocked: true });
  const { rowCount } = await db.delete(table).where(sql`ctid = any(array${batch})`);
  return rowCount === ROWS_PER_BATCH;
}
