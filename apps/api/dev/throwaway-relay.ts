import { randomBytes } from 'node:crypto';
import { createRelay } from '../src/create-relay';
import { migrateDatabase, openDatabase } from '../src/db/database';
import { createLog } from '../src/log';
import type { Api } from '../src/relay';
import type { RelaySettings } from '../src/settings';
import { createDevParts, type DevParts } from './dev-parts';
import { createJumpingClock, type JumpingClock } from './jumping-clock';
import { loadSampleTown } from './load-sample-town';
import {
  createDatabase,
  developmentUrl,
  dropDatabase,
  explainNoDatabase,
  MIGRATIONS_FOLDER,
  withDatabase,
} from './local-postgres';

/** A Wednesday morning. */
const START_TS = Date.parse('2027-03-10T10:00:00Z');

export interface ThrowawayRelay {
  url: string;
  databaseUrl: string;
  clock: JumpingClock;
  parts: DevParts;
  logLines: string[];
  query(text: string, values?: unknown[]): Promise<Record<string, unknown>[]>;
  stop(): Promise<void>;
  /** Starts again at the same address, on the same database. */
  start(): Promise<void>;
  dispose(): Promise<void>;
}

interface Options {
  settings?: Partial<RelaySettings>;
  startTs?: number;
  hasSampleTown?: boolean;
}

/** The real server on loopback, with a database of its own. */
export async function startThrowawayRelay(options?: Options): Promise<ThrowawayRelay> {
  const databaseUrl = await createThrowawayDatabase();
  const instance = await startInstance(databaseUrl.href, options);
  return {
    ...instance,
    async dispose() {
      await instance.dispose();
      await dropDatabase(databaseUrl);
    },
  };
}

/** One server on a database that others may share. Its clock and connections are its own. */
export async function startInstance(
  databaseUrl: string,
  { settings, startTs = START_TS, hasSampleTown }: Options = {},
): Promise<ThrowawayRelay> {
  const logLines: string[] = [];
  const log = createLog('debug', { write: (line) => logLines.push(line) });
  const db = openDatabase(databaseUrl, log);
  await migrateDatabase(db, MIGRATIONS_FOLDER);
  if (hasSampleTown) await loadSampleTown(db);

  const clock = createJumpingClock(startTs);
  const parts = createDevParts(db, clock, log);
  Object.assign(parts.settings, settings);

  let api: Api | undefined;
  async function listen(port: number): Promise<string> {
    api = await createRelay(parts);
    parts.pushSender.addReplayRoute(api);
    return api.listen({ host: '127.0.0.1', port });
  }

  async function stop(): Promise<void> {
    const closing = api?.close();
    api?.server.closeAllConnections();
    api = undefined;
    await closing;
  }

  const url = await listen(0);
  return {
    url,
    databaseUrl,
    clock,
    parts,
    logLines,
    query: async (text, values) => (await db.$client.query(text, values)).rows,
    stop,
    async start() {
      await listen(Number(new URL(url).port));
    },
    async dispose() {
      await stop();
      clock.stop();
      await db.$client.end();
    },
  };
}

export async function createThrowawayDatabase(): Promise<URL> {
  const url = withDatabase(developmentUrl(), `homeport_test_${randomBytes(6).toString('hex')}`);
  try {
    await createDatabase(url);
  } catch (error) {
    throw new Error(explainNoDatabase(url, error), { cause: error });
  }
  return url;
}
