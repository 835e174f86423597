import { DrizzleQueryError } from 'drizzle-orm';
import { migrateDatabase, openDatabase } from '../../db/database';
import { createLog } from '../../log';
import { parseCommand, runCommand } from './command';
import { ImportError } from './region';

/** The importer as a program. It may run before the server ever has, or beside it. */
export async function runImporter(
  databaseUrl: string | undefined,
  migrationsFolder: string,
): Promise<void> {
  try {
    // npm runs a script in its package's folder, and says in INIT_CWD where it was called from.
    const command = parseCommand(process.argv.slice(2), process.env.INIT_CWD ?? '.');
    if (!databaseUrl) throw new ImportError("Set DATABASE_URL to the server's database.");
    const db = openDatabase(databaseUrl, createLog('warn'));
    await migrateDatabase(db, migrationsFolder);
    await runCommand(db, command, console.log).finally(() => db.$client.end());
  } catch (error) {
    console.error(reasonFor(error));
    process.exitCode = 1;
  }
}

function reasonFor(error: unknown): string {
  // A failed query's own message quotes thousands of rows, and a failed connection's may be blank.
  if (error instanceof DrizzleQueryError) return reasonFor(error.cause);
  if (error instanceof AggregateError) return reasonFor(error.errors[0]);
  if (error instanceof ImportError) return error.message;
  return `The import failed: ${error instanceof Error ? error.message : error}`;
}
