import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { Clock, SealedPoint, StoredPoint } from '@homeport/shared';
import { sql } from 'drizzle-orm';
import type { Database } from './database';
import { publishing } from './news';
import { points, US_PER_MS } from './schema/points';

const MAX_BATCHES_PER_INSERT = 500;
const BATCHES_PER_TURN = 4;
/** An insert costs as much as many points, so under load it waits for company. */
const GATHER_MS = 10;

interface Batch {
  circleId: string;
  memberId: string;
  points: SealedPoint[];
}

export interface PointWriter {
  /** Resolves after the commit, with the points that were not stored before. */
  write(batch: Batch): Promise<StoredPoint[]>;
  queueLength(): number;
}

interface WriterParts {
  db: Database;
  clock: Clock;
  instanceId: string;
  /** Brings the rosters up to date, so that no one removed before a commit gets its points. */
  catchUp(): Promise<void>;
}

interface Waiting {
  batch: Batch;
  resolve(fresh: StoredPoint[]): void;
  reject(error: unknown): void;
}

/** Points that arrive while an insert is in flight go together in the next one. */
export function createPointWriter(parts: WriterParts): PointWriter {
  const waiting: Waiting[] = [];
  let isInserting = false;

  async function insertWaiting(): Promise<void> {
    isInserting = true;
    while (waiting.length > 0) {
      const group = waiting.splice(0, MAX_BATCHES_PER_INSERT);
      const batches = group.map(({ batch }) => batch);
      try {
        const times = await insertPoints(parts, batches);
        await parts.catchUp();
        await handBack(group, times);
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
      if (group.length > 1 && waiting.length < MAX_BATCHES_PER_INSERT) await sleep(GATHER_MS);
    }
    isInserting = false;
  }

  return {
    queueLength: () => waiting.length,
    write: (batch) =>
      new Promise((resolve, reject) => {
        waiting.push({ batch, resolve, reject });
        if (!isInserting) void insertWaiting();
      }),
  };
}

/** A few to each turn of the event loop. An SOS needs a dozen turns, so none may be long. */
async function handBack(group: Waiting[], times: Map<string, number>): Promise<void> {
  for (const [index, { batch, resolve }] of group.entries()) {
    resolve(takeFresh(batch, times));
    if ((index + 1) % BATCHES_PER_TURN === 0) await nextTurn();
  }
}

/** Each time is taken once, because a point and its repeat may share an insert. */
function takeFresh({ memberId, points }: Batch, times: Map<string, number>): StoredPoint[] {
  return points.flatMap(({ id, envelope }) => {
    const receivedUs = times.get(memberId + id);
    times.delete(memberId + id);
    return receivedUs === undefined ? [] : { id, memberId, receivedUs, envelope };
  });
}

/**
 * Gives the `receivedUs` of each point that was new, by member id and point id. It is later than
 * the member's last, even if that came from a faster clock. The news is part of the statement, so
 * that one round trip commits both.
 */
async function insertPoints(
  { db, clock, instanceId }: WriterParts,
  group: Batch[],
): Promise<Map<string, number>> {
  const rows = group.flatMap(({ memberId, points }) =>
    points.map(({ id, envelope }) => ({ id, memberId, envelope })),
  );
  const batches = group.map(({ circleId, memberId, points }) => ({
    circleId,
    memberId,
    ids: points.map(({ id }) => id),
  }));
  const stored = await db
    .insert(points)
    .select(
      sql`select id, member_id,
        position + greatest(${clock.now() * US_PER_MS}, (
          select received_us from points where member_id = batch.member_id
          order by received_us desc limit 1
        )),
        decode(envelope, 'base64')
      from unnest(
        ${sql.param(rows.map((row) => row.id))}::uuid[],
        ${sql.param(rows.map((row) => row.memberId))}::uuid[],
        ${sql.param(rows.map((row) => row.envelope))}::text[]
      ) with ordinality as batch (id, member_id, envelope, position)
      where (${publishing({ kind: 'points', instanceId, batches })}) > 0`,
    )
    .onConflictDoNothing()
    .returning({ memberId: points.memberId, id: points.id, receivedUs: points.receivedUs });
  return new Map(stored.map((row) => [row.memberId + row.id, row.receivedUs]));
}
