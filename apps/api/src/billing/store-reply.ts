import { Refusal } from '@homeport/shared';

/** Malformed, unknown, and too long expired to look up. */
const NO_SUCH_PURCHASE = [400, 404, 410];

/** Any other status is the store's trouble or the operator's, and says nothing of the receipt. */
export async function readPurchaseReply(store: string, response: Response): Promise<unknown> {
  const text = await response.text();
  if (NO_SUCH_PURCHASE.includes(response.status)) throw new Refusal('receipt_refused');
  if (!response.ok) throw new Error(`${store} answered ${response.status}`);
  return JSON.parse(text);
}
