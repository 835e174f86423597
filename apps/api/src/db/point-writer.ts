import type { Clock, SealedPoint, StoredPoint } from '@homeport/shared';
import { sql } from 'drizzle-orm';
import type { Database } from './database';
import { points } from './schema/points';

export interface PointWriter {
  /** Resolves after the commit, with the points that were not stored before. */
  write(memberId: string, batch: SealedPoint[]): Promise<StoredPoint[]>;
}

interface Waiting {
  rows: StoredPoint[];
  resolve(fresh: StoredPoint[]): void;
  reject(error: unknown): void;
}

/** Points that arrive while an insert is in flight go together in the next one. */
export function createPointWriter(db: Database, clock: Clock): PointWriter {
  let waiting: Waiting[] = [];
  let isInserting = false;
  let lastUs = 0;

  function nextUs(): number {
    lastUs = Math.max(clock.now() * 1000, lastUs + 1);
    return lastUs;
  }

  async function insertWaiting(): Promise<void> {
    isInserting = true;
    while (waiting.length > 0) {
      const group = waiting;
      waiting = [];
      try {
        const stored = await insertPoints(
          db,
          group.flatMap(({ rows }) => rows),
        );
        for (const { rows, resolve } of group) {
          resolve(rows.filter((row) => stored.has(row.receivedUs)));
        }
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
    }
    isInserting = false;
  }

  return {
    write: (memberId, batch) =>
      new Promise((resolve, reject) => {
        const rows = batch.map(({ id, envelope }) => ({
          id,
          memberId,
          receivedUs: nextUs(),
          envelope,
        }));
        waiting.push({ rows, resolve, reject });
        if (!isInserting) void insertWaiting();
      }),
  };
}

/** Gives the `receivedUs` of each row that was new. */
async function insertPoints(db: Database, rows: StoredPoint[]): Promise<Set<number>> {
  const stored = await db
    .insert(points)
    .select(
      sql`select id, member_id, received_us, decode(envelope, 'base64') from unnest(
        ${sql.param(rows.map((row) => row.id))}::uuid[],
        ${sql.param(rows.map((row) => row.memberId))}::uuid[],
        ${sql.param(rows.map((row) => row.receivedUs))}::bigint[],
        ${sql.param(rows.map((row) => row.envelope))}::text[]
      ) as batch (id, member_id, received_us, envelope)`,
    )
    .onConflictDoNothing()
    .returning({ receivedUs: points.receivedUs });
  return new Set(stored.map((row) => row.receivedUs));
}
