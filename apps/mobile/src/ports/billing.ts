import type { ProductId } from '@homeport/shared';

export interface Product {
  id: ProductId;
  /** As the store writes it, in the buyer's currency. */
  price: string;
}

export type PurchaseResult =
  | { outcome: 'paid'; receipt: string }
  /** It waits for a parent's approval or a slow payment, and may turn up in `getReceipt` later. */
  | { outcome: 'pending' }
  | { outcome: 'cancelled' };

/** The phone's app store. A store that cannot be reached fails with a `UserError`. */
export interface Billing {
  /** None, on a phone that cannot buy. */
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Like `getReceipt`, but asks the store afresh, which may ask the user to sign in. */
  restore(): Promise<string | undefined>;
  /** The store account's subscription, with no prompt. Only the server can say if it still runs. */
  getReceipt(): Promise<string | undefined>;
}
