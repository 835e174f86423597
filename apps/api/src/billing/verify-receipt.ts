import { ProductId, Refusal, SECOND_MS, type Clock, type Receipt } from '@homeport/shared';
import type { Logger } from 'pino';
import type { Purchase, Verifiers } from './verifier';

/** Shorter than a phone waits for its answer. */
const STORE_TIME_LIMIT_MS = 10 * SECOND_MS;

interface StoreParts {
  verifiers: Verifiers;
  clock: Clock;
  log: Logger;
}

/** What the store says of a receipt now. It fails only with a `Refusal`. */
export async function verifyReceipt(parts: StoreParts, receipt: Receipt): Promise<Purchase> {
  const verifier = parts.verifiers[receipt.store];
  if (!verifier) throw new Refusal('receipt_refused', 'Subscriptions are unavailable.');

  const purchase = await askStore(parts, (signal) => verifier.verify(receipt.token, signal));
  if (!ProductId.safeParse(purchase.verdict.productId).success) {
    throw new Refusal('receipt_refused');
  }
  return purchase;
}

/** Google refunds what is not acknowledged, so call this only once a circle has the purchase. */
export async function acknowledgePurchase(parts: StoreParts, purchase: Purchase): Promise<void> {
  if (purchase.acknowledge) await askStore(parts, purchase.acknowledge);
}

async function askStore<Answer>(
  { clock, log }: StoreParts,
  ask: (signal: AbortSignal) => Promise<Answer>,
): Promise<Answer> {
  const patience = new AbortController();
  const cancelTimer = clock.after(STORE_TIME_LIMIT_MS, () => patience.abort());
  try {
    return await ask(patience.signal);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    log.warn({ error }, 'a store gave no usable answer');
    throw new Refusal('unavailable', 'The store is not answering. Try again in a moment.');
  } finally {
    cancelTimer();
  }
}
