import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

export const MIGRATIONS_FOLDER = fileURLToPath(
  new URL('../../../infra/migrations', import.meta.url),
);

const NO_SUCH_DATABASE = '3D000';

export function developmentUrl(): URL {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const port = process.env.PGPORT ?? '5432';
  return new URL(process.env.DATABASE_URL ?? `postgres://${user}@localhost:${port}/homeport_dev`);
}

export function withDatabase(url: URL, name: string): URL {
  const changed = new URL(url);
  changed.pathname = name;
  return changed;
}

export async function createDatabase(url: URL): Promise<void> {
  await runOnce(withDatabase(url, 'postgres'), `create database ${quotedName(url)}`);
}

/** For a command: if PostgreSQL cannot be used, it says why in one line and exits. */
export async function ensureDatabaseOrExit(url: URL): Promise<void> {
  try {
    await createDatabaseIfMissing(url);
  } catch (error) {
    console.error(explainNoDatabase(url, error));
    process.exit(1);
  }
}

async function createDatabaseIfMissing(url: URL): Promise<void> {
  try {
    await runOnce(url, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
    await createDatabase(url);
  }
}

export async function dropDatabase(url: URL): Promise<void> {
  await runOnce(withDatabase(url, 'postgres'), `drop database ${quotedName(url)} with (force)`);
}

export function explainNoDatabase(url: URL, error: unknown): string {
  const reason = error instanceof pg.DatabaseError ? error.message : 'nothing answered';
  return `Cannot use PostgreSQL at ${url.host} (${reason}). Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/homeport_dev.`;
}

function quotedName(url: URL): string {
  return pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
}

async function runOnce(url: URL, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
