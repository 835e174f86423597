import type { Receipt } from '@homeport/shared';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { circles, members } from './circles';
import { epoch } from './columns';

export const subscriptions = pgTable(
  'subscriptions',
  {
    circleId: uuid()
      .primaryKey()
      .references(() => circles.id, { onDelete: 'cascade' }),
    /** They may have left the circle, and still be paying for it. */
    payerMemberId: uuid().notNull(),
    productId: text().notNull(),
    expiresAt: epoch().notNull(),
    status: text({ enum: ['active', 'grace', 'expired'] }).notNull(),
    willRenew: boolean().notNull().default(false),
    /** This and the receipt are null once the purchase has moved to another circle. */
    purchaseId: text().unique('subscriptions_purchase'),
    receipt: jsonb().$type<Receipt>(),
    /** When the purchase was last taken from a circle that it still covered. */
    movedAt: epoch(),
    /** When to ask the store again. Null once there is nothing more to learn. */
    recheckAt: epoch(),
  },
  (table) => [index('subscriptions_recheck').on(table.recheckAt)],
);

/** The member who is at the store's till for a circle, so that no second one pays meanwhile. */
export const checkouts = pgTable('checkouts', {
  circleId: uuid()
    .primaryKey()
    .references(() => circles.id, { onDelete: 'cascade' }),
  memberId: uuid()
    .notNull()
    .unique('checkouts_member')
    .references(() => members.id, { onDelete: 'cascade' }),
  expiresAt: epoch().notNull(),
});
