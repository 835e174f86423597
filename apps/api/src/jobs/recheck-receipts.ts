import { MINUTE_MS, ReceiptVerdict } from '@homeport/shared';
import { acknowledgePurchase, verifyReceipt } from '../billing/verify-receipt';
import { claimDueRechecks, saveRecheck, type Recheck } from '../db/rechecks';
import type { Relay } from '../relay';
import type { Job } from './run-jobs';

/** Hears of renewals, refunds and failed payments with no help from the payer's phone. */
export const recheckReceipts: Job = {
  name: 'verify stored receipts again',
  intervalMs: MINUTE_MS,

  async run(relay, stopping) {
    while (!stopping.aborted) {
      const due = await claimDueRechecks(relay.db, relay.clock.now());
      if (due.length === 0) return;
      await Promise.all(due.map((subscription) => recheck(relay, subscription)));
    }
  },
};

/** A store that is slow or refuses changes nothing: the subscription runs out as it would have. */
async function recheck(relay: Relay, due: Recheck): Promise<void> {
  const { db, clock, log } = relay;
  const note = (error: unknown): void =>
    log.warn({ error }, 'a stored receipt will be tried again');

  const known = ReceiptVerdict.parse(due);
  const purchase = due.receipt && (await verifyReceipt(relay, due.receipt).catch(note));
  await saveRecheck(db, due, purchase?.verdict ?? known, clock.now());
  if (purchase) await acknowledgePurchase(relay, purchase).catch(note);
}
