import { SECOND_MS } from '@homeport/shared';
import pg from 'pg';
import type { Database } from './database';
import { joinPieces, NEWS_CHANNEL } from './news';

const TIME_LIMIT_MS = 5 * SECOND_MS;
const ECHO_CHANNEL = 'homeport_echo';

export interface NewsListener {
  /** Resolves once all that was committed before the call has been heard. */
  flush(): Promise<void>;
  close(): Promise<void>;
}

interface NewsHandlers {
  onNews(text: string): void;
  onError(error: Error): void;
}

/** One connection, outside the pool, that hears what every instance publishes. */
export async function listenForNews(db: Database, handlers: NewsHandlers): Promise<NewsListener> {
  const client = new pg.Client({
    connectionString: db.$client.options.connectionString,
    application_name: 'homeport listener',
    connectionTimeoutMillis: TIME_LIMIT_MS,
    query_timeout: TIME_LIMIT_MS,
  });
  const listener: NewsListener = {
    // PostgreSQL sends the notifications that it owes before it ends an answer.
    flush: async () => void (await client.query('select 1')),
    close: () => client.end(),
  };

  const takePiece = joinPieces(handlers.onNews);
  let hasEchoed = false;
  client.on('error', handlers.onError);
  client.on('notification', ({ channel, payload = '' }) => {
    if (channel === ECHO_CHANNEL) hasEchoed = true;
    else takePiece(payload);
  });

  try {
    await client.connect();
    await client.query(`listen ${NEWS_CHANNEL}; listen ${ECHO_CHANNEL}`);
    await db.$client.query(`notify ${ECHO_CHANNEL}`);
    await listener.flush();
    if (!hasEchoed) throw new Error('LISTEN hears nothing. A pooler must be in session mode.');
    return listener;
  } catch (error) {
    await listener.close();
    throw error;
  }
}
