import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { circles } from './circles';
import { epoch } from './columns';

export const subscriptions = pgTable('subscriptions', {
  circleId: uuid()
    .primaryKey()
    .references(() => circles.id, { onDelete: 'cascade' }),
  payerMemberId: uuid().notNull(),
  productId: text().notNull(),
  expiresAt: epoch().notNull(),
  status: text({ enum: ['active', 'grace', 'expired'] }).notNull(),
});
