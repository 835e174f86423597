import { Refusal, SECOND_MS } from '@homeport/shared';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
const MIGRATION_LOCK = 4663;

/** For serving phones. Migrations and imports may take any time, so they go without. */
export const SERVING_LIMITS: pg.PoolConfig = {
  // An SOS after a quiet spell would otherwise wait for a new connection.
  idleTimeoutMillis: 0,
  // A connection that has gone silent would otherwise hold up every point behind it.
  query_timeout: 20 * SECOND_MS,
  // An instance that has frozen would otherwise keep a circle locked.
  idle_in_transaction_session_timeout: 15 * SECOND_MS,
};

export function openDatabase(url: string, log: Logger, limits?: pg.PoolConfig): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    ...limits,
  });
  // Without these listeners a cut connection, idle or lent out, ends the process.
  const onError = (error: Error): void => log.warn({ error }, 'database connection lost');
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));

  const db = drizzle({ client: pool, casing: 'snake_case' });
  db.transaction = transactionsOn(pool);
  return db;
}

/** Drizzle's own never gives a connection back if BEGIN fails, so ten cuts would empty the pool. */
function transactionsOn(pool: pg.Pool): Database['transaction'] {
  const sessions = new WeakMap<pg.PoolClient, NodePgDatabase>();

  return async (work, config) => {
    const client = await pool.connect();
    const session = sessions.get(client) ?? drizzle({ client, casing: 'snake_case' });
    sessions.set(client, session);
    try {
      const result = await session.transaction(work, config);
      client.release();
      return result;
    } catch (error) {
      const mayBeBroken = !(error instanceof Refusal);
      client.release(mayBeBroken);
      throw error;
    }
  };
}

/** Under a lock, because several instances may start together. */
export async function migrateDatabase(db: Database, migrationsFolder: string): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle({ client }), { migrationsFolder });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
