import { Appended } from '@homeport/shared';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Transaction } from './database';

export const NEWS_CHANNEL = 'homeport_news';

/** NOTIFY carries under 8,000 bytes. News is all ASCII. */
const PIECE_CHARS = 7900;

const RecordNews = z.object({
  kind: z.literal('record'),
  circleId: z.string(),
  appended: Appended,
});

/** Of a circle's seats, key, sharing states or subscription. */
const ChangeNews = z.object({
  kind: z.literal('change'),
  circleId: z.string(),
  isNewKey: z.boolean().optional(),
  /** A device that has just lost its seat, and hears this one last event. */
  removedDeviceId: z.string().optional(),
});
export type ChangeNews = z.infer<typeof ChangeNews>;

/** Points go by their ids, so that only an instance with phones in the circle has to read them. */
const PointIds = z.object({ circleId: z.string(), memberId: z.string(), ids: z.array(z.string()) });
export type PointIds = z.infer<typeof PointIds>;

const PointNews = z.object({
  kind: z.literal('points'),
  instanceId: z.string(),
  batches: z.array(PointIds),
});

export const News = z.discriminatedUnion('kind', [RecordNews, ChangeNews, PointNews]);
export type News = z.infer<typeof News>;

/** Every instance hears the news when the transaction commits, and none does if it fails. */
export async function publish(tx: Transaction, news: News): Promise<void> {
  await tx.execute(publishing(news));
}

/** A query that publishes the news in pieces, and gives their count. Each says how many follow. */
export function publishing(news: News): SQL {
  const text = JSON.stringify(news);
  const length = Math.ceil(text.length / PIECE_CHARS);
  const pieces = Array.from({ length }, (_, index) => {
    const start = index * PIECE_CHARS;
    return `${length - 1 - index} ${text.slice(start, start + PIECE_CHARS)}`;
  });
  return sql`select count(pg_notify(${NEWS_CHANNEL}, piece))
    from unnest(${sql.param(pieces)}::text[]) as piece`;
}

/** PostgreSQL delivers one transaction's pieces together and in order. */
export function joinPieces(onWhole: (text: string) => void): (piece: string) => void {
  const parts: string[] = [];
  return (piece) => {
    parts.push(piece.slice(piece.indexOf(' ') + 1));
    if (piece.startsWith('0 ')) onWhole(parts.splice(0).join(''));
  };
}
