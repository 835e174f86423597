import { and, count, eq, getTableColumns, max, ne, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database, Transaction } from './database';
import { blocks, helpSites, houses, names, sources } from './schema/gazetteer';

const IMPORT_LOCK = 4664;
const ROWS_PER_INSERT = 5000;

export type Source = typeof sources.$inferInsert;
export type RowOf<Table extends PgTable> = Omit<Table['$inferInsert'], 'sourceId'>;

export type AddRows = <Table extends PgTable>(
  table: Table,
  rows: Iterable<RowOf<Table>> | AsyncIterable<RowOf<Table>>,
) => Promise<void>;

/** One transaction: phones get the old rows until it ends, and a failure changes nothing. */
export async function replaceSource(
  db: Database,
  source: Source,
  fill: (addRows: AddRows) => Promise<void>,
): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${IMPORT_LOCK})`);
    await tx
      .delete(sources)
      .where(and(eq(sources.format, source.format), eq(sources.name, source.name)));
    const [created] = await tx.insert(sources).values(source).returning({ sourceId: sources.id });

    await fill(async (table, rows) => {
      const batch: object[] = [];
      for await (const row of rows) {
        batch.push({ ...row, ...created });
        if (batch.length === ROWS_PER_INSERT) await insertBatch(tx, table, batch.splice(0));
      }
      await insertBatch(tx, table, batch);
    });
  });
  // Until this has run, searches are planned blind and read an unsorted tail of the index.
  await db.execute(sql`vacuum analyze ${names}, ${houses}, ${blocks}, ${helpSites}`);
}

/** As one JSON parameter, which is many times quicker than a parameter for each value. */
async function insertBatch(tx: Transaction, table: PgTable, rows: object[]): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  await tx.insert(table).select(
    sql`select * from json_to_recordset(${JSON.stringify(rows)}::json)
        as batch (${sql.join(columns, sql`, `)})`,
  );
}

export function allSources(db: Database): Promise<Source[]> {
  return db.select().from(sources).orderBy(sources.name);
}

/** Changes with every import or removal. */
export async function currentEdition(db: Database): Promise<string> {
  return JSON.stringify(await db.select({ count: count(), lastId: max(sources.id) }).from(sources));
}

/** Says whether there was anything of that name. The towns of the world stay. */
export async function removeSource(db: Database, name: string): Promise<boolean> {
  const removed = await db
    .delete(sources)
    .where(and(eq(sources.name, name), ne(sources.format, 'towns')))
    .returning();
  return removed.length > 0;
}
