import { MINUTE_MS } from '@homeport/shared';
import { startOfDay } from 'date-fns/startOfDay';
import { OPENING_RECORD } from '../requests/request-records';
import type { RecordItem } from '../ws/outbox-item';
import type { Entry, Message } from './entry';
import { MESSAGE_RECORD, REACTION_RECORD } from './message';
import { withReaction, type Reactions } from './reactions';
import type { Loaded } from './transcript';

/** After a longer gap, the sender is named again. */
const RUN_GAP_MS = 5 * MINUTE_MS;

interface Progress {
  delivery: 'sending' | 'sent' | 'failed';
  /** Why it failed. */
  reason?: string;
}

export interface MessageItem extends Progress {
  kind: 'message';
  id: string;
  message: Message;
  reactions: Reactions | undefined;
  /** The first of its sender's messages in a row. */
  startsRun: boolean;
}

export type FeedItem =
  | MessageItem
  | Exclude<Entry, Message>
  | { kind: 'day'; id: string; ts: number }
  | { kind: 'unread'; id: string };

export interface FeedSources {
  loaded: Pick<Loaded, 'entries' | 'reactions'>;
  acknowledged: RecordItem[];
  unsent: RecordItem[];
  myId: string;
  firstUnreadId?: string;
}

/** What the chat's list shows, newest first. */
export function shapeFeed(sources: FeedSources): FeedItem[] {
  const reactions = reactionsIn(sources);
  const unsentById = new Map(sources.unsent.map((item) => [item.id, item]));
  const feed: FeedItem[] = [];
  let latestDayTs = -Infinity;

  for (const entry of entriesIn(sources)) {
    const { id } = entry;
    const dayTs = startOfDay(entry.ts).getTime();
    if (dayTs > latestDayTs) feed.push({ kind: 'day', id: `day/${dayTs}`, ts: dayTs });
    latestDayTs = Math.max(latestDayTs, dayTs);
    if (id === sources.firstUnreadId) feed.push({ kind: 'unread', id: 'unread' });

    if (entry.kind !== 'message') {
      feed.push(entry);
      continue;
    }
    feed.push({
      kind: 'message',
      id,
      message: entry,
      reactions: reactions[id],
      startsRun: startsRun(entry, feed.at(-1)),
      ...progressOf(unsentById.get(id)),
    });
  }
  return feed.reverse();
}

/** The log, then what is on its way there. A message is in two of these lists as it moves on. */
function entriesIn({ loaded, acknowledged, unsent, myId }: FeedSources): Entry[] {
  const byId = new Map(loaded.entries.map((entry) => [entry.id, entry]));
  for (const item of [...acknowledged, ...unsent]) {
    const entry = entryOf(item, myId);
    if (entry && !byId.has(entry.id)) byId.set(entry.id, entry);
  }
  return [...byId.values()];
}

function entryOf({ id, body, refusal }: RecordItem, senderId: string): Entry | undefined {
  const { data: message } = MESSAGE_RECORD.body.safeParse(body);
  if (message) return { ...message, kind: 'message', id, senderId, ts: message.writtenTs };

  const { data: opening } = OPENING_RECORD.body.safeParse(body);
  if (!opening || refusal) return undefined;
  return { kind: 'request', id, senderId, ts: opening.ts, requestKind: opening.kind };
}

function reactionsIn({ loaded, acknowledged, unsent, myId }: FeedSources): Loaded['reactions'] {
  const byMessage = { ...loaded.reactions };
  for (const { body, refusal } of [...acknowledged, ...unsent]) {
    const { data } = REACTION_RECORD.body.safeParse(body);
    if (!data || refusal) continue;
    byMessage[data.messageId] = withReaction(byMessage[data.messageId], myId, data.emoji);
  }
  return byMessage;
}

function progressOf(unsent: RecordItem | undefined): Progress {
  if (!unsent) return { delivery: 'sent' };
  if (!unsent.refusal) return { delivery: 'sending' };
  return { delivery: 'failed', reason: unsent.refusal.message };
}

function startsRun(message: Message, above: FeedItem | undefined): boolean {
  if (above?.kind !== 'message') return true;
  return above.message.senderId !== message.senderId || message.ts - above.message.ts > RUN_GAP_MS;
}
