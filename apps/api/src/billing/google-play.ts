import { createHash } from 'node:crypto';
import { Refusal, type Clock, type ReceiptVerdict } from '@homeport/shared';
import { z } from 'zod';
import { createGoogleAccess } from './google-access';
import { readPurchaseReply } from './store-reply';
import type { GooglePlaySettings } from './store-settings';
import type { StoreSite, Verifier } from './verifier';

/** It goes into a URL's path, so it may hold no slash and cannot be "..". */
const PURCHASE_TOKEN = /^[\w-][\w.-]*$/;

const LineItem = z.object({
  productId: z.string(),
  expiryTime: z.iso.datetime().optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
});

const PlayPurchase = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  lineItems: z.array(LineItem),
});
type PlayPurchase = z.infer<typeof PlayPurchase>;

/** Looks a purchase token up in the Google Play Developer API. */
export function createGooglePlayVerifier(
  settings: GooglePlaySettings,
  site: StoreSite,
  clock: Clock,
): Verifier {
  const accessToken = createGoogleAccess(settings.GOOGLE_PLAY_KEY_FILE, clock);
  const appUrl = `${site.googlePlayUrl}/androidpublisher/v3/applications/${settings.GOOGLE_PLAY_PACKAGE}`;

  async function call(method: string, path: string, signal: AbortSignal): Promise<Response> {
    const headers = { Authorization: `Bearer ${await accessToken(signal)}` };
    return fetch(`${appUrl}/purchases/${path}`, { method, headers, signal });
  }

  async function acknowledge(productId: string, token: string, signal: AbortSignal): Promise<void> {
    const path = `subscriptions/${productId}/tokens/${token}:acknowledge`;
    const { ok, status } = await call('POST', path, signal);
    if (!ok) throw new Error(`Google Play answered an acknowledgement ${status}`);
  }

  return {
    async verify(token, signal) {
      if (!PURCHASE_TOKEN.test(token)) throw new Refusal('receipt_refused');
      const response = await call('GET', `subscriptionsv2/tokens/${token}`, signal);
      const found = PlayPurchase.parse(await readPurchaseReply('Google Play', response));
      const environment = found.testPurchase ? 'Sandbox' : 'Production';
      if (environment !== site.environment) throw new Refusal('receipt_refused');

      const verdict = verdictOf(found, clock.now());
      const isUnacknowledged = found.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      return {
        id: idOf(token),
        replacesId: found.linkedPurchaseToken && idOf(found.linkedPurchaseToken),
        verdict,
        acknowledge:
          isUnacknowledged && verdict.status !== 'expired'
            ? (patience) => acknowledge(verdict.productId, token, patience)
            : undefined,
      };
    },
  };
}

/** Hashed, because a token has no stated length and an index entry has. */
function idOf(token: string): string {
  return `google_play/${createHash('sha256').update(token).digest('base64url')}`;
}

function verdictOf({ subscriptionState, lineItems }: PlayPurchase, now: number): ReceiptVerdict {
  // A deferred change of plan lists both plans. A purchase that is not paid yet has no expiry.
  const [current] = lineItems
    .flatMap((item) => (item.expiryTime ? { ...item, endTs: Date.parse(item.expiryTime) } : []))
    .sort((a, b) => b.endTs - a.endTs);
  if (!current) throw new Refusal('receipt_refused');

  return {
    productId: current.productId,
    expiresAt: current.endTs,
    status: statusOf(subscriptionState, now < current.endTs),
    willRenew: lineItems.some((item) => item.autoRenewingPlan?.autoRenewEnabled),
  };
}

function statusOf(subscriptionState: string, hasTimeLeft: boolean): ReceiptVerdict['status'] {
  switch (subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
      return 'active';
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return 'grace';
    case 'SUBSCRIPTION_STATE_CANCELED':
      return hasTimeLeft ? 'active' : 'expired';
    default:
      return 'expired';
  }
}
