import { MINUTE_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { call, newClient, newKeys, registrationFor } from '../testing/client';
import { createTestRelay } from '../testing/test-relay';

const relay = createTestRelay();
const register = (body) => call(`${relay.url}/v1/devices`, { body });

describe('registration', () => {
  it('spends its challenge', async () => {
    const registration = await registrationFor(relay.url, newKeys());
    await register(registration);

    expect(await register(registration)).toMatchObject({ status: 401 });
  });

  it('refuses a challenge after 5 minutes', async () => {
    const registration = await registrationFor(relay.url, newKeys());
    relay.clock.jump(5 * MINUTE_MS);

    expect(await register(registration)).toMatchObject({ status: 401 });
  });

  it('needs the signature of the key that it names', async () => {
    const registration = await registrationFor(relay.url, newKeys());

    expect(
      await register({ ...registration, signKey: newKeys().publicKeys.signKey }),
    ).toMatchObject({ status: 401 });
  });

  it('does not hand a known id to other keys', async () => {
    const { deviceId } = (await newClient(relay.url)).keys;

    expect(
      await register(await registrationFor(relay.url, { ...newKeys(), deviceId })),
    ).toMatchObject({ status: 401 });
  });

  it("voids the device's earlier token", async () => {
    const client = await newClient(relay.url);

    await register(await registrationFor(relay.url, client.keys));

    expect(await client.post('/v1/acts', { type: 'pause.set', pausedUntil: null })).toMatchObject({
      status: 401,
    });
  });

  it('does not store the token', async () => {
    const { token } = await newClient(relay.url);

    expect(JSON.stringify(await relay.query('select * from devices'))).not.toContain(token);
  });
});

describe('with default settings, a caller with no token', () => {
  it("can check the server's health", async () => {
    expect((await fetch(`${relay.url}/health`)).status).toBe(200);
  });

  it('finds no metrics', async () => {
    expect((await fetch(`${relay.url}/metrics`)).status).toBe(404);
  });
});
