import { generateKeyPairSync } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@homeport/shared';
import { jwtVerify } from 'jose';
import { describe, expect, it } from 'vitest';
import { makeAuthority } from './testing/certificates';
import { NOW, partsFor, startLocalStore } from './testing/local-store';
import { verifyReceipt } from './verify-receipt';

const apple = await makeAuthority();
const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const SETTINGS = {
  APP_STORE_BUNDLE_ID: 'app.homeport',
  APP_STORE_ISSUER_ID: 'our-issuer',
  APP_STORE_KEY_ID: 'OURKEY',
  APP_STORE_KEY_FILE: apiKey.privateKey,
  APP_STORE_ROOT_FILE: apple.root,
};

const BOUGHT = {
  originalTransactionId: '2000000123',
  bundleId: 'app.homeport',
  environment: 'Production',
  inAppOwnershipType: 'PURCHASED',
  productId: 'homeport.monthly',
  expiresDate: NOW + 30 * DAY_MS,
  signedDate: NOW,
};

async function entryOf({ status = 1, latest, renewal }) {
  const transaction = { ...BOUGHT, ...latest };
  return {
    status,
    originalTransactionId: transaction.originalTransactionId,
    signedTransactionInfo: await apple.sign(transaction),
    signedRenewalInfo: await apple.sign({ autoRenewStatus: 1, signedDate: NOW, ...renewal }),
  };
}

async function appStoreAnswering(reply) {
  const store = await startLocalStore(() => reply);
  const parts = partsFor(store, SETTINGS);
  const verifyToken = (token) => verifyReceipt(parts, { store: 'app_store', token });
  const verify = async (change) => verifyToken(await apple.sign({ ...BOUGHT, ...change }));
  return { ...store, clock: parts.clock, verify, verifyToken };
}

async function appStoreWith(...subscriptions) {
  const entries = await Promise.all(subscriptions.map(entryOf));
  const data = entries.map((entry) => ({ lastTransactions: [entry] }));
  return appStoreAnswering({ body: { data } });
}

async function verdictOn(...subscriptions) {
  const store = await appStoreWith(...subscriptions);
  return (await store.verify()).verdict;
}

describe("the App Store's verdict", () => {
  it('is active for a running subscription', async () => {
    expect(await verdictOn({ status: 1 })).toEqual({
      productId: 'homeport.monthly',
      expiresAt: BOUGHT.expiresDate,
      status: 'active',
      willRenew: true,
    });
  });

  it('has the date of a renewal that the receipt knows nothing of', async () => {
    const expiresDate = NOW + 60 * DAY_MS;

    expect(await verdictOn({ latest: { expiresDate } })).toMatchObject({ expiresAt: expiresDate });
  });

  it('runs to the end of grace after a failed payment', async () => {
    const expiresAt = NOW + 46 * DAY_MS;

    const verdict = await verdictOn({ status: 4, renewal: { gracePeriodExpiresDate: expiresAt } });

    expect(verdict).toMatchObject({ status: 'grace', expiresAt });
  });

  it('stays active after a cancellation, with no renewal to come', async () => {
    const verdict = await verdictOn({ renewal: { autoRenewStatus: 0 } });

    expect(verdict).toMatchObject({ status: 'active', willRenew: false });
  });

  it.each([2, 3])('is expired for status %i', async (status) => {
    expect(await verdictOn({ status })).toMatchObject({ status: 'expired' });
  });

  it('ends at the time of a refund', async () => {
    const verdict = await verdictOn({ status: 5, latest: { revocationDate: NOW } });

    expect(verdict).toMatchObject({ status: 'expired', expiresAt: NOW });
  });

  it("is about the receipt's subscription, among the customer's others", async () => {
    const other = { status: 1, latest: { originalTransactionId: '77' } };

    expect(await verdictOn(other, { status: 2 })).toMatchObject({ status: 'expired' });
  });
});

describe('an App Store receipt', () => {
  it.each([
    ['from the sandbox', { environment: 'Sandbox' }],
    ['from Xcode', { environment: 'Xcode' }],
    ['of another app', { bundleId: 'com.example.other' }],
    ['shared by a relative', { inAppOwnershipType: 'FAMILY_SHARED' }],
  ])('is refused if it is %s', async (_, change) => {
    const store = await appStoreWith({});

    await expect(store.verify(change)).rejects.toMatchObject({ code: 'receipt_refused' });
  });

  it('is refused if it is not signed', async () => {
    const store = await appStoreWith({});

    const verifying = store.verifyToken(JSON.stringify(BOUGHT));

    await expect(verifying).rejects.toMatchObject({ code: 'receipt_refused' });
  });

  it('is refused if it is for a product that we do not sell', async () => {
    const verifying = verdictOn({ latest: { productId: 'homeport.stickers' } });

    await expect(verifying).rejects.toMatchObject({ code: 'receipt_refused' });
  });
});

describe('the call to the App Store', () => {
  it("asks for the statuses of the receipt's first transaction", async () => {
    const store = await appStoreWith({});

    await store.verify();

    expect(store.requests).toMatchObject([{ url: '/inApps/v1/subscriptions/2000000123' }]);
  });

  it("is signed with the operator's key", async () => {
    const store = await appStoreWith({});
    await store.verify();

    const [{ bearer }] = store.requests;
    const token = await jwtVerify(bearer, apiKey.publicKey, { currentDate: new Date(NOW) });

    expect(token).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'OURKEY', typ: 'JWT' },
      payload: { iss: 'our-issuer', aud: 'appstoreconnect-v1', bid: 'app.homeport' },
    });
  });

  it.each([
    [404, 'receipt_refused'],
    [401, 'unavailable'],
    [429, 'unavailable'],
    [500, 'unavailable'],
  ])('takes a %i as %s', async (status, code) => {
    const store = await appStoreAnswering({ status });

    await expect(store.verify()).rejects.toMatchObject({ code });
  });

  it('gives up on a store that never answers', async () => {
    const store = await appStoreAnswering(undefined);
    const verifying = store.verify();
    await expect.poll(() => store.requests).toHaveLength(1);

    store.clock.jump(MINUTE_MS);

    await expect(verifying).rejects.toMatchObject({ code: 'unavailable' });
  });
});
