import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { newClient } from '../testing/client';
import { createTestRelay } from '../testing/test-relay';
import { createGatewaySender } from './gateway-sender';
import { outgoingPush, pushKindOf } from './push-policy';
import { PushSettings } from './push-settings';

const relay = createTestRelay();
const SOS = { priority: 'high', kind: 'alert', ciphertextRef: 'record-id' };

/** A gateway on loopback that answers with `status`, and a device that is registered with it. */
async function gatewayAnswering(status) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await json(request) });
    response.writeHead(status, { location: '/elsewhere', connection: 'close' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());

  const sender = createGatewaySender(relay.parts.db, relay.parts.log, {
    PUSH_GATEWAY_URL: `http://127.0.0.1:${server.address().port}/push`,
    PUSH_GATEWAY_SECRET: 'shared-secret',
  });
  const { deviceId } = (await newClient(relay.url)).keys;
  await sender.register({ deviceId, value: 'abc123' });
  return { requests, send: () => sender.send(deviceId, SOS) };
}

describe('the gateway sender', () => {
  it("posts the push with the device's token", async () => {
    const { requests, send } = await gatewayAnswering(202);

    await send();

    expect(requests[0].body).toEqual({ ...SOS, token: 'abc123', notification: expect.any(Object) });
  });

  it('proves itself with the secret', async () => {
    const { requests, send } = await gatewayAnswering(202);

    await send();

    expect(requests[0].headers.authorization).toBe('Bearer shared-secret');
  });

  it.each([307, 401, 503])('fails when the gateway answers %i', async (status) => {
    const { send } = await gatewayAnswering(status);

    await expect(send()).rejects.toThrow(`The push gateway answered ${status}`);
  });

  it('forgets a token that the gateway says is gone', async () => {
    const { requests, send } = await gatewayAnswering(410);

    await send();
    await send();

    expect(requests).toHaveLength(1);
  });

  it('warns when no gateway is set', () => {
    createGatewaySender(relay.parts.db, relay.parts.log, {});

    expect(relay.logLines.join()).toContain('PUSH_GATEWAY_URL is not set');
  });

  it.each(['push.example', 'ftp://push.example', 'https://me:pass@push.example'])(
    'does not take %s for an address',
    (url) => expect(PushSettings.safeParse({ PUSH_GATEWAY_URL: url }).success).toBe(false),
  );
});

describe('whether the system shows a push', () => {
  it.each([
    ['alert', 'high', true],
    ['lost', 'high', true],
    ['request', 'high', true],
    ['request', 'normal', false],
    ['message', 'normal', false],
    ['message', 'high', false],
  ])('for a %s of %s priority is %s', (type, priority, isVisible) => {
    const push = outgoingPush('abc123', { ...SOS, priority, kind: pushKindOf({ type }) });

    expect(push.notification !== undefined).toBe(isVisible);
  });
});
