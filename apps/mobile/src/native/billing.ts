import { ProductId } from '@homeport/shared';
import { UserError } from '../core/errors';
import type { Billing } from '../ports/billing';
import StoreBilling from './specs/NativeStoreBilling';

/** The stores' own messages are written for developers. */
function explain(cause: unknown): never {
  throw new UserError("The store couldn't finish that. Try again in a moment.", { cause });
}

export function createNativeBilling(): Billing {
  return {
    async getProducts() {
      const onSale = await StoreBilling.getProducts(ProductId.options).catch(explain);
      return ProductId.options.flatMap((id) =>
        onSale.filter((product) => product.id === id).map(({ price }) => ({ id, price })),
      );
    },

    async purchase(productId) {
      const { outcome, receipt } = await StoreBilling.purchase(productId).catch(explain);
      if (receipt) return { outcome: 'paid', receipt };
      return { outcome: outcome === 'pending' ? 'pending' : 'cancelled' };
    },

    restore: async () => (await StoreBilling.restore().catch(explain)) ?? undefined,
    getReceipt: async () => (await StoreBilling.getReceipt().catch(explain)) ?? undefined,
  };
}
