import { generateKeyPairSync } from 'node:crypto';
import { HOUR_MS } from '@homeport/shared';
import { jwtVerify } from 'jose';
import { describe, expect, it } from 'vitest';
import { NOW, partsFor, startLocalStore } from './testing/local-store';
import { acknowledgePurchase, verifyReceipt } from './verify-receipt';

const accountKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
const PURCHASES = '/androidpublisher/v3/applications/app.homeport/purchases';

const MONTHLY = {
  productId: 'homeport.monthly',
  expiryTime: '2027-04-10T10:00:00.123456789Z',
  autoRenewingPlan: { autoRenewEnabled: true },
};

const BOUGHT = {
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
  lineItems: [MONTHLY],
};

async function googlePlayWith(change, { status, grantStatus } = {}) {
  const store = await startLocalStore(({ url }) =>
    url === '/token'
      ? { status: grantStatus, body: { access_token: 'granted', expires_in: 3600 } }
      : { status, body: { ...BOUGHT, ...change } },
  );
  const tokenUrl = `${store.url}/token`;
  const parts = partsFor(store, {
    GOOGLE_PLAY_PACKAGE: 'app.homeport',
    GOOGLE_PLAY_KEY_FILE: { email: 'relay@example.com', key: accountKey.privateKey, tokenUrl },
  });
  return {
    ...store,
    parts,
    tokenUrl,
    verify: (token = 'abc.DEF-1_2') => verifyReceipt(parts, { store: 'google_play', token }),
    callsTo: (ending) => store.requests.filter(({ url }) => url.endsWith(ending)),
  };
}

async function verdictOn(change, statuses) {
  const store = await googlePlayWith(change, statuses);
  return (await store.verify()).verdict;
}

describe("Google Play's verdict", () => {
  it('is active for a running subscription', async () => {
    expect(await verdictOn({})).toEqual({
      productId: 'homeport.monthly',
      expiresAt: Date.parse('2027-04-10T10:00:00.123Z'),
      status: 'active',
      willRenew: true,
    });
  });

  it.each([
    ['grace', 'IN_GRACE_PERIOD'],
    ['active', 'CANCELED'],
    ['expired', 'ON_HOLD'],
    ['expired', 'PAUSED'],
    ['expired', 'EXPIRED'],
  ])('is %s in the state %s', async (status, state) => {
    const verdict = await verdictOn({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

    expect(verdict).toMatchObject({ status });
  });

  it('is expired once a cancelled subscription has run out', async () => {
    const lineItems = [{ ...MONTHLY, expiryTime: '2027-03-01T10:00:00Z' }];

    const verdict = await verdictOn({
      subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
      lineItems,
    });

    expect(verdict).toMatchObject({ status: 'expired' });
  });

  it('expects no renewal where Google leaves the flag out', async () => {
    const lineItems = [{ ...MONTHLY, autoRenewingPlan: {} }];

    expect(await verdictOn({ lineItems })).toMatchObject({ willRenew: false });
  });

  it('names the running plan while a change of plan waits', async () => {
    const lineItems = [{ productId: 'homeport.yearly' }, MONTHLY];

    expect(await verdictOn({ lineItems })).toMatchObject({ productId: 'homeport.monthly' });
  });
});

describe('a Google Play purchase', () => {
  const REFUSED = { code: 'receipt_refused' };

  it("is refused if it is a tester's", async () => {
    await expect(verdictOn({ testPurchase: {} })).rejects.toMatchObject(REFUSED);
  });

  it('is refused until it is paid for', async () => {
    const lineItems = [{ productId: 'homeport.monthly' }];

    const verifying = verdictOn({ subscriptionState: 'SUBSCRIPTION_STATE_PENDING', lineItems });

    await expect(verifying).rejects.toMatchObject(REFUSED);
  });

  it.each(['..', 'abc/../def', 'abc?x=1', 'abc#again'])('is refused as %s', async (token) => {
    const store = await googlePlayWith({});

    await expect(store.verify(token)).rejects.toMatchObject(REFUSED);
  });

  it('names the purchase that it replaces', async () => {
    const store = await googlePlayWith({ linkedPurchaseToken: 'earlier' });
    const earlier = await store.verify('earlier');

    expect(await store.verify('later')).toMatchObject({ replacesId: earlier.id });
  });

  it('is not acknowledged by verifying it', async () => {
    const store = await googlePlayWith({});

    await store.verify();

    expect(store.callsTo(':acknowledge')).toEqual([]);
  });

  it('is acknowledged under its product', async () => {
    const store = await googlePlayWith({});

    await acknowledgePurchase(store.parts, await store.verify('abc'));

    expect(store.callsTo(':acknowledge')).toMatchObject([
      { method: 'POST', url: `${PURCHASES}/subscriptions/homeport.monthly/tokens/abc:acknowledge` },
    ]);
  });

  it('is not acknowledged twice', async () => {
    const acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    const store = await googlePlayWith({ acknowledgementState });

    await acknowledgePurchase(store.parts, await store.verify());

    expect(store.callsTo(':acknowledge')).toEqual([]);
  });
});

describe('the call to Google Play', () => {
  it('looks the token up under our package, with the granted access', async () => {
    const store = await googlePlayWith({});

    await store.verify('abc');

    expect(store.requests.at(-1)).toMatchObject({
      url: `${PURCHASES}/subscriptionsv2/tokens/abc`,
      bearer: 'granted',
    });
  });

  it("asks for access with the service account's signature", async () => {
    const store = await googlePlayWith({});
    await store.verify();

    const assertion = new URLSearchParams(store.requests[0].body).get('assertion');
    const signed = await jwtVerify(assertion, accountKey.publicKey, { currentDate: new Date(NOW) });

    expect(signed.payload).toMatchObject({
      iss: 'relay@example.com',
      aud: store.tokenUrl,
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    });
  });

  it('asks for access again only once it has run out', async () => {
    const store = await googlePlayWith({});
    await store.verify();
    await store.verify();

    store.parts.clock.jump(HOUR_MS);
    await store.verify();

    expect(store.callsTo('/token')).toHaveLength(2);
  });

  it.each([
    [400, 'receipt_refused'],
    [410, 'receipt_refused'],
    [403, 'unavailable'],
    [503, 'unavailable'],
  ])('takes a %i as %s', async (status, code) => {
    await expect(verdictOn({}, { status })).rejects.toMatchObject({ code });
  });

  it('does not blame the receipt for a refused service account', async () => {
    const verifying = verdictOn({}, { grantStatus: 400 });

    await expect(verifying).rejects.toMatchObject({ code: 'unavailable' });
  });
});
