import { z } from 'zod';
import { Subscription } from '../tiers';

const MAX_RECEIPT_CHARS = 16 * 1024;

/** Both stores sell the subscription under these ids. They differ only in how often they renew. */
export const ProductId = z.enum(['homeport.monthly', 'homeport.yearly']);
export type ProductId = z.infer<typeof ProductId>;

export const StoreName = z.enum(['app_store', 'google_play']);
export type StoreName = z.infer<typeof StoreName>;

/** The stores whose receipts a server can verify. */
export const StoreList = z.object({ stores: z.array(StoreName) });

export const Receipt = z.object({
  store: StoreName,
  /** The App Store's signed transaction, or Google Play's purchase token. */
  token: z
    .string()
    .max(MAX_RECEIPT_CHARS)
    .regex(/^[!-~]+$/, 'must be printable ASCII'),
});
export type Receipt = z.infer<typeof Receipt>;

/** Extra members and places outlast a subscription, so free moves would upgrade many circles. */
export const DAYS_BETWEEN_MOVES = 30;

export const ReceiptClaim = z.object({
  receipt: Receipt,
  /** The payer has agreed to take the purchase away from the circle that it covers now. */
  mayMove: z.boolean().default(false),
});
export type ReceiptClaim = z.infer<typeof ReceiptClaim>;

/** What the store says of a receipt. */
export const ReceiptVerdict = Subscription.omit({ payerMemberId: true });
export type ReceiptVerdict = z.infer<typeof ReceiptVerdict>;
