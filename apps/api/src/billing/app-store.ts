import { MINUTE_MS, Refusal, Timestamp, type Clock, type ReceiptVerdict } from '@homeport/shared';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { openSignedByApple } from './apple-signature';
import { readPurchaseReply } from './store-reply';
import type { AppStoreSettings } from './store-settings';
import type { StoreSite, Verifier } from './verifier';

const API_TOKEN_LIFE_MS = 5 * MINUTE_MS;

/** The others are 2 for expired, 3 for a failed payment past its grace, and 5 for refunded. */
const STATUS = { active: 1, grace: 4 } as const;

const Transaction = z.object({
  originalTransactionId: z.string().regex(/^\d+$/),
  bundleId: z.string(),
  environment: z.string(),
  inAppOwnershipType: z.string(),
  productId: z.string(),
  expiresDate: Timestamp,
  revocationDate: Timestamp.optional(),
});
type Transaction = z.infer<typeof Transaction>;

const Renewal = z.object({
  autoRenewStatus: z.int(),
  gracePeriodExpiresDate: Timestamp.optional(),
});
type Renewal = z.infer<typeof Renewal>;

const Latest = z.object({
  originalTransactionId: z.string(),
  status: z.int(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
type Latest = z.infer<typeof Latest>;

const Statuses = z.object({ data: z.array(z.object({ lastTransactions: z.array(Latest) })) });

/** The receipt's signature shows whose purchase it is. The App Store Server API says how it stands. */
export function createAppStoreVerifier(
  settings: AppStoreSettings,
  site: StoreSite,
  clock: Clock,
): Verifier {
  const open = (jws: string): Promise<unknown> =>
    openSignedByApple(jws, settings.APP_STORE_ROOT_FILE);

  async function openReceipt(token: string): Promise<Transaction> {
    const { data: bought } = Transaction.safeParse(await open(token).catch(() => undefined));
    const isOurs =
      bought?.bundleId === settings.APP_STORE_BUNDLE_ID &&
      bought.environment === site.environment &&
      // Family Sharing gives each relative a transaction, and each could upgrade another circle.
      bought.inAppOwnershipType === 'PURCHASED';
    if (!isOurs) throw new Refusal('receipt_refused');
    return bought;
  }

  function signApiToken(): Promise<string> {
    return new SignJWT({ bid: settings.APP_STORE_BUNDLE_ID })
      .setProtectedHeader({ alg: 'ES256', kid: settings.APP_STORE_KEY_ID, typ: 'JWT' })
      .setIssuer(settings.APP_STORE_ISSUER_ID)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(new Date(clock.now()))
      .setExpirationTime(new Date(clock.now() + API_TOKEN_LIFE_MS))
      .sign(settings.APP_STORE_KEY_FILE);
  }

  async function fetchLatest(id: string, signal: AbortSignal): Promise<Latest> {
    const response = await fetch(`${site.appStoreUrl}/inApps/v1/subscriptions/${id}`, {
      headers: { Authorization: `Bearer ${await signApiToken()}` },
      signal,
    });
    const latest = Statuses.parse(await readPurchaseReply('The App Store', response))
      .data.flatMap((group) => group.lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === id);
    if (!latest) throw new Refusal('receipt_refused');
    return latest;
  }

  return {
    async verify(token, signal) {
      const { originalTransactionId } = await openReceipt(token);
      const latest = await fetchLatest(originalTransactionId, signal);
      const transaction = Transaction.parse(await open(latest.signedTransactionInfo));
      const renewal = Renewal.parse(await open(latest.signedRenewalInfo));
      return {
        id: `app_store/${originalTransactionId}`,
        verdict: verdictOf(latest.status, transaction, renewal),
      };
    },
  };
}

function verdictOf(status: number, transaction: Transaction, renewal: Renewal): ReceiptVerdict {
  const { productId, expiresDate, revocationDate } = transaction;
  const graceEndsAt = Math.max(expiresDate, renewal.gracePeriodExpiresDate ?? 0);
  const plan = { productId, willRenew: renewal.autoRenewStatus === 1 };
  switch (status) {
    case STATUS.active:
      return { ...plan, status: 'active', expiresAt: expiresDate };
    case STATUS.grace:
      return { ...plan, status: 'grace', expiresAt: graceEndsAt };
    default:
      return { ...plan, status: 'expired', expiresAt: revocationDate ?? graceEndsAt };
  }
}
