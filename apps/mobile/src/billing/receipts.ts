import {
  MINUTE_MS,
  ReceiptVerdict,
  Refusal,
  type Receipt,
  type ReceiptClaim,
  type RefusalBody,
} from '@homeport/shared';
import type { StoreApi } from 'zustand/vanilla';
import type { Circle } from '../circles/circle';
import type { Core } from '../core/create-core';
import { isExpected, isPassing } from '../core/errors';
import { oneAtATime } from '../core/one-at-a-time';
import { APP_STORES } from './app-stores';

const RETRY_MS = 5 * MINUTE_MS;

/** A purchase that this phone has begun, and that the server has not confirmed. */
export interface Order {
  circleId: string;
  /** Set while the store waits for an approval or a slow payment. */
  pendingSinceTs?: number;
  /** Set once it is paid for. */
  receipt?: Receipt;
  refusal?: RefusalBody;
}

/** Gets the store's receipts to the server, however long that takes. */
export interface Receipts {
  store: StoreApi<{ order?: Order }>;
  send(circleId: string, claim: ReceiptClaim): Promise<ReceiptVerdict>;
  /** Saves a paid receipt, then tries to send it. What stands in the way shows in `store`. */
  deliver(begun: Order, receipt: Receipt): Promise<void>;
  /** Sends what is waiting, as the app does each time that it is opened. */
  catchUp(): Promise<void>;
}

/** A purchase that has moved leaves its payer's name on the old circle too, with an earlier end. */
function circlePaidByMe(circles: Circle[]): Circle | undefined {
  const endOf = ({ subscription }: Circle): number => subscription?.expiresAt ?? 0;
  const mine = circles.filter(({ subscription, myId }) => subscription?.payerMemberId === myId);
  return mine.sort((a, b) => endOf(b) - endOf(a))[0];
}

export function createReceipts(core: Core): Receipts {
  const { ports, clock, stores, events, tasks, deadlines, api, circles, sync } = core;
  const store = stores.saved<{ order?: Order }>('billing', {});
  const catchUp = oneAtATime(() => sendWhatIsDue().catch(leaveForNextOpen));
  const retry = deadlines.define('receipt', catchUp);

  async function send(circleId: string, claim: ReceiptClaim): Promise<ReceiptVerdict> {
    const verdict = ReceiptVerdict.parse(await api.post(`/v1/circles/${circleId}/receipts`, claim));
    await sync.catchUp(circleId);
    return verdict;
  }

  async function deliver(begun: Order, receipt: Receipt): Promise<void> {
    const { circleId, pendingSinceTs } = begun;
    const order: Order = { circleId, pendingSinceTs, receipt };
    store.setState({ order });
    retry.set(clock.now() + RETRY_MS);
    try {
      const { status } = await send(circleId, { receipt, mayMove: false });
      // An expired receipt is an earlier purchase's, and the one that was ordered may still come.
      settle(order, status === 'expired' ? { circleId, pendingSinceTs } : undefined);
    } catch (error) {
      if (isPassing(error)) return;
      if (!(error instanceof Refusal)) throw error;
      settle(order, { ...order, refusal: error.toBody() });
    }
  }

  /** An answer that comes after another order has begun must not wipe that one out. */
  function settle(order: Order, outcome: Order | undefined): void {
    if (store.getState().order !== order) return;
    store.setState({ order: outcome });
    retry.clear();
  }

  async function currentReceipt(): Promise<Receipt | undefined> {
    const token = await ports.billing.getReceipt();
    return token === undefined ? undefined : { store: APP_STORES[ports.platform].name, token };
  }

  async function sendWhatIsDue(): Promise<void> {
    const { order } = store.getState();
    if (order && circles.find(order.circleId)) {
      // The store may have taken the money after the app was closed.
      const receipt = order.receipt ?? (await currentReceipt());
      if (receipt) return deliver(order, receipt);
    }

    // The payer may be back from cancelling, or from fixing a payment.
    const paidFor = circlePaidByMe(circles.all());
    const receipt = paidFor && (await currentReceipt());
    if (receipt) await send(paidFor.id, { receipt, mayMove: false });
  }

  events.on('opened', () => tasks.run(catchUp()));
  return { store, send, deliver, catchUp };
}

function leaveForNextOpen(error: unknown): void {
  if (!isExpected(error)) throw error;
}
