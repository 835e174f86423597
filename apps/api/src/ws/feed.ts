import { parseFrame } from '@homeport/shared';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import { News } from '../db/news';
import { listenForNews, type NewsListener } from '../db/news-listener';
import type { Announcer } from './announcer';
import type { RosterCache } from './roster-cache';
import type { Sockets } from './sockets';

/** Brings this instance the news that any instance commits, its own included. */
export interface Feed {
  isListening(): boolean;
  /** Starts listening, or checks that the listener still answers. */
  keepListening(): Promise<void>;
  /**
   * Resolves once all that was committed before the call has reached this instance's rosters and
   * sockets. A write awaits it before it answers. It never rejects.
   */
  catchUp(): Promise<void>;
  close(): Promise<void>;
}

interface FeedParts {
  db: Database;
  log: Logger;
  rosters: RosterCache;
  sockets: Sockets;
  announce: Announcer;
}

export function createFeed({ db, log, rosters, sockets, announce }: FeedParts): Feed {
  const announcing = new Set<Promise<void>>();
  let listener: NewsListener | undefined;
  let lastFlush = Promise.resolve();
  let nextFlush: Promise<void> | undefined;

  /** Until it listens again, the instance trusts no cached roster and keeps no socket. */
  function goDeaf(error: unknown): void {
    if (!listener) return;
    log.warn({ error }, 'stopped hearing news');
    void listener.close();
    listener = undefined;
    rosters.setCaching(false);
    sockets.closeAll();
  }

  function onNews(text: string): void {
    const news = parseFrame(News, text);
    if (!news) return goDeaf(new Error('Another instance published news that this cannot read.'));
    const announced = announce.news(news).finally(() => announcing.delete(announced));
    announcing.add(announced);
  }

  /** Those who ask during one round trip share the next. */
  function flush(): Promise<void> {
    nextFlush ??= lastFlush.then(() => {
      nextFlush = undefined;
      return listener?.flush().catch(goDeaf);
    });
    lastFlush = nextFlush;
    return nextFlush;
  }

  return {
    isListening: () => listener !== undefined,

    async keepListening() {
      if (listener) return flush();
      listener = await listenForNews(db, { onNews, onError: goDeaf });
      rosters.setCaching(true);
    },

    async catchUp() {
      await flush();
      if (announcing.size > 0) await Promise.all(announcing);
    },

    close: async () => listener?.close(),
  };
}
