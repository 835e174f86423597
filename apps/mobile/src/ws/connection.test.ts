import { randomUUID } from 'node:crypto';
import { createJumpingClock } from '@homeport/api/dev/jumping-clock';
import { CLOSE_CODES, PING_INTERVAL_MS } from '@homeport/shared';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';
import { startEchoRelay } from '../../dev/echo-relay';
import { createStandInNetwork } from '../../dev/stand-ins/network';
import { OfflineError } from '../core/errors';
import { connect } from './connection';

const POINT = { id: randomUUID(), envelope: 'c2VhbGVk' };
const ACT = { type: 'location.put', circleId: randomUUID(), points: [POINT] };

async function dial(token = 'good') {
  const relay = await startEchoRelay('good');
  const clock = createJumpingClock(0);
  const listener = { onWelcome: vi.fn(), onEvent: vi.fn(), onEnd: vi.fn() };
  const network = createStandInNetwork(relay.url, WebSocket);
  const connection = connect({ network, clock }, token, listener);
  onTestFinished(relay.close);
  if (token === 'good') await expect.poll(() => listener.onWelcome).toHaveBeenCalled();
  return { relay, clock, listener, connection };
}

describe('a connection', () => {
  it('resolves a send once the server has the act', async () => {
    const { connection, relay } = await dial();

    await connection.send(ACT);

    expect(relay.rows).toMatchObject([POINT]);
  });

  it('passes on events', async () => {
    const { connection, listener } = await dial();

    await connection.send(ACT);

    expect(listener.onEvent.mock.calls).toMatchObject([[ACT]]);
  });

  it('rejects a send that the server refuses', async () => {
    const { connection } = await dial();

    await expect(connection.send({ ...ACT, points: [] })).rejects.toMatchObject({
      code: 'bad_request',
    });
  });

  it('reports the close code of a refused token', async () => {
    const { listener } = await dial('stale');

    await expect.poll(() => listener.onEnd).toHaveBeenCalledWith(CLOSE_CODES.unauthorized);
  });

  it('ends when its heartbeat goes unanswered', async () => {
    const { relay, clock, listener } = await dial();
    relay.isSilent = true;

    clock.jump(PING_INTERVAL_MS);
    clock.jump(PING_INTERVAL_MS);

    expect(listener.onEnd).toHaveBeenCalledOnce();
  });

  it('gives up on an act that is never acknowledged', async () => {
    const { relay, clock, connection } = await dial();
    relay.isSilent = true;

    const sending = connection.send(ACT);
    clock.jump(PING_INTERVAL_MS);

    await expect(sending).rejects.toThrow(OfflineError);
  });
});
