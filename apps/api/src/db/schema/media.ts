import { customType, index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { circles } from './circles';
import { epoch } from './columns';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Photos and voice notes. Each is sealed under a key that only its message carries. */
export const media = pgTable(
  'media',
  {
    circleId: uuid()
      .notNull()
      .references(() => circles.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    ts: epoch().notNull(),
    sizeBytes: integer().notNull(),
    sealed: bytes().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.circleId, table.id] }),
    index('media_recent').on(table.circleId, table.ts),
  ],
);
