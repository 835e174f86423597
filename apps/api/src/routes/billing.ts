import { CircleParams, isRefusal, MINUTE_MS, ReceiptClaim, StoreName } from '@homeport/shared';
import { createQuota } from '../auth/quota';
import { acknowledgePurchase, verifyReceipt } from '../billing/verify-receipt';
import { endCheckout, prolongCheckout, startCheckout } from '../db/checkouts';
import { asMember } from '../db/circle-lock';
import { applyPurchase } from '../db/purchases';
import { readRoster, requireSeat } from '../db/rosters';
import type { Api, Relay } from '../relay';
import { callerOf } from './caller';

/** Each one costs a call to a store, which has a quota of its own. */
const RECEIPTS_PER_MINUTE = 20;

export function billingRoutes(api: Api, relay: Relay): void {
  const { db, clock, verifiers, feed } = relay;
  const receiptQuota = createQuota(clock, RECEIPTS_PER_MINUTE, MINUTE_MS);
  const ofCircle = { schema: { params: CircleParams } };

  api.get('/v1/stores', () => ({ stores: StoreName.options.filter((store) => verifiers[store]) }));

  api.post('/v1/circles/:circleId/checkout', ofCircle, async (request, reply) => {
    await asMember(db, callerOf(request, clock), startCheckout);
    return reply.code(204).send();
  });

  api.post('/v1/circles/:circleId/checkout/cancel', ofCircle, async (request, reply) => {
    await asMember(db, callerOf(request, clock), endCheckout);
    return reply.code(204).send();
  });

  api.post(
    '/v1/circles/:circleId/receipts',
    { schema: { params: CircleParams, body: ReceiptClaim } },
    async (request) => {
      const { circleId } = request.params;
      receiptQuota.spend(request.deviceId);
      requireSeat(await readRoster(db, circleId), request.deviceId);

      // The circle is not locked while the store thinks, or a slow store would hold up an SOS.
      const purchase = await verifyReceipt(relay, request.body.receipt).catch(async (error) => {
        const mayHavePaid = isRefusal(error, 'unavailable');
        await asMember(db, callerOf(request, clock), mayHavePaid ? prolongCheckout : endCheckout);
        throw error;
      });
      await asMember(db, callerOf(request, clock), (locked) =>
        applyPurchase(locked, { ...request.body, purchase }),
      );

      await feed.catchUp();
      await acknowledgePurchase(relay, purchase);
      return purchase.verdict;
    },
  );
}
