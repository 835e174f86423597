import type { PushPriority } from '@homeport/shared';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { PushKind } from '../../push/push-sender';
import { epoch } from './columns';
import { devices } from './devices';

/** Pushes that have yet to be sent. Each is written in the transaction of its record. */
export const pushJobs = pgTable(
  'push_jobs',
  {
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    recordId: uuid().notNull(),
    kind: text().$type<PushKind>().notNull(),
    priority: text().$type<PushPriority>().notNull(),
    failures: integer().notNull(),
    dueTs: epoch().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.deviceId, table.recordId] }),
    index('push_jobs_due').on(table.priority, table.dueTs),
  ],
);
