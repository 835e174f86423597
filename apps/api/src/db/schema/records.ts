import { HISTORY_TYPES, type RecordType } from '@homeport/shared';
import { inArray, sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { circles } from './circles';
import { ciphertext, epoch } from './columns';

/** Each circle's log of everything but points, in the order that every phone reads it. */
export const records = pgTable(
  'records',
  {
    circleId: uuid()
      .notNull()
      .references(() => circles.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    ts: epoch().notNull(),
    type: text().$type<RecordType>().notNull(),
    senderId: uuid().notNull(),
    subjectId: uuid(),
    isStanding: boolean().notNull(),
    envelope: ciphertext().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.circleId, table.id] }),
    uniqueIndex('records_order').on(table.circleId, table.ts),
    index('records_standing')
      .on(table.circleId, table.type, table.ts)
      .where(sql`is_standing`),
    index('records_history')
      .on(table.circleId, table.ts)
      .where(inArray(table.type, HISTORY_TYPES).inlineParams()),
  ],
);
