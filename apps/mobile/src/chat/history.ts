import { createNanoEvents, type Emitter } from 'nanoevents';
import { circleKey, type Stores } from '../store/stores';
import type { Entry } from './entry';
import { withReaction, type Reactions } from './reactions';

/** Part of the storage format: an entry's position says which chunk holds it. */
const CHUNK_SIZE = 50;

interface HistoryListeners {
  appended(circleId: string): void;
  reacted(circleId: string, messageId: string): void;
}

/** Each circle's chat on this phone. It is kept in chunks, so nothing reads or writes it whole. */
export interface ChatHistory {
  events: Emitter<HistoryListeners>;
  count(circleId: string): number;
  /** The entries from position `from` up to `to`, oldest first. */
  read(circleId: string, from: number, to: number): Entry[];
  append(circleId: string, entry: Entry): void;
  /** For an entry whose record may come again at any time. */
  appendOnce(circleId: string, entry: Entry): void;
  reactionsTo(circleId: string, messageId: string): Reactions | undefined;
  react(circleId: string, messageId: string, memberId: string, emoji: string | null): void;
}

export function createChatHistory(stores: Stores): ChatHistory {
  const events = createNanoEvents<HistoryListeners>();
  const endOf = stores.perCircle('chat/end', { count: 0 });
  const chunkKey = (circleId: string, chunk: number): string =>
    circleKey(circleId, 'chat/chunk', chunk);
  const reactionsKey = (circleId: string, messageId: string): string =>
    circleKey(circleId, 'chat/reactions', messageId);

  function read(circleId: string, from: number, to: number): Entry[] {
    const entries: Entry[] = [];
    for (let chunk = Math.floor(from / CHUNK_SIZE); chunk * CHUNK_SIZE < to; chunk++) {
      const start = chunk * CHUNK_SIZE;
      const stored = stores.read<Entry[]>(chunkKey(circleId, chunk)) ?? [];
      entries.push(...stored.slice(Math.max(0, from - start), to - start));
    }
    return entries;
  }

  function append(circleId: string, entry: Entry): void {
    const { count } = endOf(circleId).getState();
    const chunk = Math.floor(count / CHUNK_SIZE);
    stores.write(chunkKey(circleId, chunk), [...read(circleId, chunk * CHUNK_SIZE, count), entry]);
    endOf(circleId).setState({ count: count + 1 });
    events.emit('appended', circleId);
  }

  return {
    events,
    count: (circleId) => endOf(circleId).getState().count,
    read,
    append,

    appendOnce(circleId, entry) {
      const key = circleKey(circleId, 'chat/appended', entry.id);
      if (stores.read(key)) return;
      append(circleId, entry);
      stores.write(key, true);
    },

    reactionsTo: (circleId, messageId) => stores.read(reactionsKey(circleId, messageId)),

    react(circleId, messageId, memberId, emoji) {
      const key = reactionsKey(circleId, messageId);
      stores.write(key, withReaction(stores.read(key), memberId, emoji));
      events.emit('reacted', circleId, messageId);
    },
  };
}
