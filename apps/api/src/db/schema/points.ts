import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { ciphertext, epoch } from './columns';

export const US_PER_MS = 1000;

// No foreign key: many members' points share one insert, and one member's leaving must not fail it.
export const points = pgTable(
  'points',
  {
    id: uuid().notNull(),
    memberId: uuid().notNull(),
    receivedUs: epoch().notNull(),
    envelope: ciphertext().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.id] }),
    index('points_member_received').on(table.memberId, table.receivedUs),
  ],
);
