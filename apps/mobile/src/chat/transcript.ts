import type { Cancel } from '@homeport/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Entry } from './entry';
import type { ChatHistory } from './history';
import type { Reactions } from './reactions';

const PAGE_SIZE = 50;
/** Past this many, each new entry pushes out an old one. Only scrolling back loads more. */
const COMFORTABLE_SIZE = 4 * PAGE_SIZE;

export interface Loaded {
  /** The position of the first entry, which is also how many older ones there are. */
  from: number;
  /** Oldest first. */
  entries: Entry[];
  /** By message id. */
  reactions: Record<string, Reactions>;
}

/** The end of a chat, as far back as someone has scrolled. */
export interface Transcript {
  store: StoreApi<Loaded>;
  loadOlder(): void;
  /** Keeps it up to date. */
  follow(): Cancel;
}

export function openTranscript(history: ChatHistory, circleId: string): Transcript {
  const store = createStore<Loaded>(() => ({
    from: history.count(circleId),
    entries: [],
    reactions: {},
  }));

  function withReactionsTo(entries: Pick<Entry, 'id'>[]): Loaded['reactions'] {
    const byMessage = { ...store.getState().reactions };
    for (const { id } of entries) {
      const reactions = history.reactionsTo(circleId, id);
      if (reactions) byMessage[id] = reactions;
    }
    return byMessage;
  }

  function loadOlder(): void {
    const { from: to, entries } = store.getState();
    if (to === 0) return;
    const from = Math.max(0, to - PAGE_SIZE);
    const older = history.read(circleId, from, to);
    store.setState({ from, entries: [...older, ...entries], reactions: withReactionsTo(older) });
  }

  function loadNewer(): void {
    const { from, entries } = store.getState();
    const count = history.count(circleId);
    const newer = history.read(circleId, from + entries.length, count);
    if (newer.length === 0) return;
    const kept = [...entries, ...newer].slice(-Math.max(entries.length, COMFORTABLE_SIZE));
    store.setState({ from: count - kept.length, entries: kept, reactions: withReactionsTo(newer) });
  }

  function follow(): Cancel {
    loadNewer();
    const stopAppends = history.events.on('appended', (changedId) => {
      if (changedId === circleId) loadNewer();
    });
    const stopReactions = history.events.on('reacted', (changedId, id) => {
      if (changedId === circleId) store.setState({ reactions: withReactionsTo([{ id }]) });
    });
    return () => {
      stopAppends();
      stopReactions();
    };
  }

  loadOlder();
  return { store, loadOlder, follow };
}
