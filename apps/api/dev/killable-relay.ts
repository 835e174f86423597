import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { Clock } from '@homeport/shared';
import pg from 'pg';
import { dropDatabase } from './local-postgres';
import { createThrowawayDatabase, type ThrowawayRelay } from './throwaway-relay';

const MAIN = new URL('killable-main.ts', import.meta.url);

export interface KillableRelay extends Pick<ThrowawayRelay, 'query' | 'dispose'> {
  /** A new address after each start, and none while the server is down. */
  url?: string;
  /** How many times the server has ended without being killed. */
  crashes: number;
  /** Call after each jump of the clock. */
  tellTime(): void;
  start(): Promise<void>;
  kill(): void;
  cutDatabaseConnections(): Promise<void>;
}

/** The real server in a process of its own, on loopback and a throwaway database. */
export async function startKillableRelay(clock: Clock): Promise<KillableRelay> {
  const databaseUrl = await createThrowawayDatabase();
  const client = new pg.Client({ connectionString: databaseUrl.href });
  await client.connect();
  let running: ChildProcess | undefined;
  // It loads its code ahead of time, so that a restart takes a moment and not seconds.
  let spare = load();

  function load(): ChildProcess {
    const child = fork(MAIN, [databaseUrl.href], { execArgv: ['--import', 'tsx'] });
    return child.on('exit', () => !child.killed && relay.crashes++);
  }

  const relay: KillableRelay = {
    crashes: 0,
    query: async (text, values) => (await client.query(text, values)).rows,
    tellTime: () => running?.connected && running.send(clock.now()),

    async start() {
      [running, spare] = [spare, load()];
      relay.tellTime();
      [relay.url] = await once(running, 'message');
    },

    kill() {
      running?.kill('SIGKILL');
      running = undefined;
      relay.url = undefined;
    },

    async cutDatabaseConnections() {
      await relay.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and backend_type = 'client backend'
         and pid <> pg_backend_pid()`,
      );
    },

    async dispose() {
      relay.kill();
      spare.kill('SIGKILL');
      await client.end();
      await dropDatabase(databaseUrl);
    },
  };

  await relay.start();
  return relay;
}
