import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epoch } from './columns';

export const devices = pgTable('devices', {
  id: uuid().primaryKey(),
  sealKey: text().notNull(),
  signKey: text().notNull(),
  tokenHash: text().notNull().unique('devices_token_hash'),
  pushToken: text(),
  /** Pause is one switch for all of a device's circles. */
  pausedUntil: epoch(),
  createdAt: epoch().notNull(),
});

export const challenges = pgTable('challenges', {
  id: uuid().primaryKey(),
  expiresAt: epoch().notNull(),
});
