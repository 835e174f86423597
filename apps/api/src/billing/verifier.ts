import type { ReceiptVerdict, StoreName } from '@homeport/shared';

export interface Purchase {
  /** The same through every renewal, and unique across stores. */
  id: string;
  /** The purchase that this one carries on from, where a change of plan gives a new id. */
  replacesId?: string;
  verdict: ReceiptVerdict;
  /** Present while the store waits to hear that the purchase was delivered. */
  acknowledge?(signal: AbortSignal): Promise<void>;
}

export interface Verifier {
  /** Refuses with `receipt_refused` what is no purchase of ours, and gives up on `signal`. */
  verify(token: string, signal: AbortSignal): Promise<Purchase>;
}

/** One for each store that the server is set up for. */
export type Verifiers = Partial<Record<StoreName, Verifier>>;

/** Where the stores answer. No setting changes it, so production never takes a test purchase. */
export interface StoreSite {
  environment: 'Production' | 'Sandbox';
  appStoreUrl: string;
  googlePlayUrl: string;
}
