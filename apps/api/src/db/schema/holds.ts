import { boolean, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { circles, members } from './circles';
import { ciphertext, epoch } from './columns';

/** Sealed alerts that go out when due, whatever has become of the phone that left them. */
export const holds = pgTable(
  'holds',
  {
    circleId: uuid()
      .notNull()
      .references(() => circles.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    dueTs: epoch().notNull(),
    /** A cancelled hold keeps its row until it is due, so that a late copy cannot revive it. */
    isCancelled: boolean().notNull().default(false),
    envelope: ciphertext().notNull(),
    placeId: uuid(),
    awaitedMemberId: uuid().references(() => members.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.circleId, table.id] }),
    index('holds_due').on(table.dueTs),
    index('holds_sender').on(table.senderId),
    index('holds_awaited_member').on(table.awaitedMemberId),
  ],
);
