import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ciphertext, epoch } from './columns';
import { devices } from './devices';

export const circles = pgTable('circles', {
  id: uuid().primaryKey(),
  keyVersion: integer().notNull().default(1),
  keyWasInInvite: boolean().notNull().default(false),
  keyIsWithLeaver: boolean().notNull().default(false),
  lastRecordTs: epoch().notNull().default(0),
});

export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey(),
    circleId: uuid()
      .notNull()
      .references(() => circles.id, { onDelete: 'cascade' }),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id),
    role: text({ enum: ['creator', 'member'] }).notNull(),
    joinedTs: epoch().notNull(),
    lostBy: uuid(),
  },
  (table) => [
    uniqueIndex('members_circle_device').on(table.circleId, table.deviceId),
    index('members_device').on(table.deviceId),
  ],
);

export const invites = pgTable(
  'invites',
  {
    lookupHash: text().primaryKey(),
    circleId: uuid()
      .notNull()
      .references(() => circles.id, { onDelete: 'cascade' }),
    sealed: ciphertext().notNull(),
    expiresAt: epoch().notNull(),
    /** The device that spent the invite. It may ask again, in case the first reply was lost. */
    usedBy: uuid(),
  },
  (table) => [index('invites_circle').on(table.circleId)],
);
