import { StoreList, type ProductId, type Receipt } from '@homeport/shared';
import type { Core } from '../core/create-core';
import { isPassing, UserError } from '../core/errors';
import type { Product } from '../ports/billing';
import { APP_STORES } from './app-stores';
import { createReceipts, type Receipts } from './receipts';

/** Buying a circle's subscription. What the circle has is in `circle.subscription`. */
export interface Subscriptions {
  store: Receipts['store'];
  /** None, if this phone cannot buy or the server could not verify its receipt. */
  products(): Promise<Product[]>;
  /** Refuses with `receipt_in_use` if the store account already pays for another circle. */
  buy(circleId: string, productId: ProductId): Promise<void>;
  /** Refuses likewise. */
  restore(circleId: string): Promise<void>;
  /** Takes the purchase from the circle that it covers. */
  move(circleId: string): Promise<void>;
  retry: Receipts['catchUp'];
}

export function createSubscriptions(core: Core): Subscriptions {
  const { ports, clock, api } = core;
  const appStore = APP_STORES[ports.platform];
  const receipts = createReceipts(core);
  const { store } = receipts;

  async function products(): Promise<Product[]> {
    const { stores } = StoreList.parse(await api.get('/v1/stores'));
    return stores.includes(appStore.name) ? ports.billing.getProducts() : [];
  }

  /** A saved receipt may be from the store of the phone that this one has replaced. */
  function ownedReceipt(token: string | undefined): Receipt | undefined {
    if (token !== undefined) return { store: appStore.name, token };
    const { order } = store.getState();
    // One that neither the store nor the server knows must not stand in the way of a new purchase.
    return order?.refusal?.code === 'receipt_refused' ? undefined : order?.receipt;
  }

  /** False if the subscription has ended. */
  async function cover(circleId: string, receipt: Receipt, mayMove: boolean): Promise<boolean> {
    const { status } = await receipts.send(circleId, { receipt, mayMove });
    store.setState({ order: undefined });
    return status !== 'expired';
  }

  async function reuse(
    circleId: string,
    token: string | undefined,
    mayMove: boolean,
  ): Promise<void> {
    const owned = ownedReceipt(token);
    if (owned && (await cover(circleId, owned, mayMove))) return;
    throw new UserError(`You have no running subscription in ${appStore.label}.`);
  }

  /** A checkout that cannot be cancelled now runs out by itself. */
  async function cancelCheckout(circleId: string): Promise<void> {
    await api.post(`/v1/circles/${circleId}/checkout/cancel`, {}).catch((error: unknown) => {
      if (!isPassing(error)) throw error;
    });
  }

  async function pay(circleId: string, productId: ProductId): Promise<void> {
    await api.post(`/v1/circles/${circleId}/checkout`, {});
    const { order: earlier } = store.getState();
    // It stays after a failure too, since a store can fail and still take the money.
    store.setState({ order: { circleId } });
    const result = await ports.billing.purchase(productId).catch(async (error: unknown) => {
      await cancelCheckout(circleId);
      throw error;
    });

    switch (result.outcome) {
      case 'paid':
        return receipts.deliver({ circleId }, { store: appStore.name, token: result.receipt });
      case 'pending':
        return store.setState({ order: { circleId, pendingSinceTs: clock.now() } });
      case 'cancelled':
        store.setState({ order: earlier });
        return cancelCheckout(circleId);
    }
  }

  return {
    store,
    products,
    retry: receipts.catchUp,
    restore: async (circleId) => reuse(circleId, await ports.billing.restore(), false),
    move: async (circleId) => reuse(circleId, await ports.billing.getReceipt(), true),

    async buy(circleId, productId) {
      const isOnSale = (await products()).some(({ id }) => id === productId);
      if (!isOnSale) throw new UserError('Subscriptions are unavailable.');

      const owned = ownedReceipt(await ports.billing.getReceipt());
      const isCovered = owned !== undefined && (await cover(circleId, owned, false));
      if (!isCovered) await pay(circleId, productId);
    },
  };
}
