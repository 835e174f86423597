import { asOf, FakePurchase, periodMsOf } from '@homeport/api/dev/fake-receipts';
import { DAY_MS, parseFrame, type Clock, type Subscription } from '@homeport/shared';
import { UserError } from '../../src/core/errors';
import type { Billing, Product, PurchaseResult } from '../../src/ports/billing';
import type { Storage } from '../../src/ports/storage';

const GRACE_MS = 16 * DAY_MS;

export interface StandInBilling extends Billing {
  products: Product[];
  /** How the payment sheet will end. */
  nextOutcome: PurchaseResult['outcome'] | 'failed';
  sheetsShown: number;
  /** What the store account has bought. */
  owned(): FakePurchase | undefined;
  /** Takes the money with no sheet, as when a pending purchase is approved. */
  charge(productId: string): void;
  /** From now on: a whole new period, a failed payment, or the end. */
  setStatus(status: Subscription['status']): void;
  cancelRenewal(): void;
}

/** A store account that lives in `account`. Only the development server takes its receipts. */
export function createStandInBilling(clock: Clock, account: Storage): StandInBilling {
  const save = (purchase: FakePurchase): void => account.set('purchase', JSON.stringify(purchase));

  function owned(): FakePurchase | undefined {
    const purchase = parseFrame(FakePurchase, account.get('purchase') ?? '');
    return purchase && asOf(purchase, clock.now());
  }

  async function getReceipt(): Promise<string | undefined> {
    const purchase = owned();
    return purchase && JSON.stringify(purchase);
  }

  const billing: StandInBilling = {
    products: [
      { id: 'homeport.monthly', price: '$4.99' },
      { id: 'homeport.yearly', price: '$39.99' },
    ],
    nextOutcome: 'paid',
    sheetsShown: 0,
    owned,
    getReceipt,
    restore: getReceipt,
    getProducts: async () => billing.products,

    async purchase(productId) {
      billing.sheetsShown++;
      const outcome = billing.nextOutcome;
      if (outcome === 'failed') throw new UserError('The store could not take the payment.');
      if (outcome !== 'paid') return { outcome };
      billing.charge(productId);
      return { outcome, receipt: JSON.stringify(owned()) };
    },

    charge(productId) {
      // As in the App Store, an account that subscribes again carries on its first purchase.
      const id = owned()?.id ?? `fake/${Math.random()}`;
      const expiresAt = clock.now() + periodMsOf(productId);
      save({ id, productId, expiresAt, status: 'active', willRenew: true });
    },

    setStatus(status) {
      const purchase = owned();
      if (!purchase) return;
      const lastsMs = { active: periodMsOf(purchase.productId), grace: GRACE_MS, expired: 0 };
      const expiresAt = clock.now() + lastsMs[status];
      save({ ...purchase, status, expiresAt, willRenew: status !== 'expired' });
    },

    cancelRenewal() {
      const purchase = owned();
      if (purchase) save({ ...purchase, willRenew: false });
    },
  };
  return billing;
}
