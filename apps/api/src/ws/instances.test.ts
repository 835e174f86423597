import { CLOSE_CODES, END_OF_TIME, MINUTE_MS, SECOND_MS } from '@homeport/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  connectAt,
  connectedPair,
  newClient,
  pointAct,
  recordAct,
  requestsTo,
  sealed,
} from '../testing/client';
import { createSecondInstance, createTestRelay } from '../testing/test-relay';

const first = createTestRelay();
const second = createSecondInstance(first);

/** Ada is connected to the first instance, and Ben to the second. */
const splitPair = () => connectedPair(first.url, second.url);
const actAt = ({ url }, { token }, act) => requestsTo(url, token).post('/v1/acts', act);
const stored = ({ id }) => first.query('select from points where id = $1', [id]);

async function reconnect(client) {
  let again;
  await expect
    .poll(async () => {
      second.clock.jump(SECOND_MS);
      again = await connectAt(second.url, client);
      return again.socket.readyState === again.socket.OPEN;
    })
    .toBe(true);
  return again;
}

beforeEach(async () => void (await reconnect(await newClient(first.url))));

describe('a phone on another instance', () => {
  it('gets a point', async () => {
    const { circleId, ada, ben } = await splitPair();
    const point = sealed();

    await actAt(first, ada, pointAct(circleId, point));

    expect(await ben.next()).toMatchObject({ type: 'location.put', points: [point] });
  });

  it('gets an SOS', async () => {
    const { circleId, ada, ben } = await splitPair();
    const record = sealed();

    await actAt(first, ada, recordAct(circleId, 'alert', record));

    expect(await ben.next()).toMatchObject({ type: 'alert.new', appended: { record } });
  });

  it('gets a record that is too long for one notification', async () => {
    const { circleId, ada, ben } = await splitPair();
    const record = sealed(1, 36_000);

    await actAt(first, ada, recordAct(circleId, 'trip', record));

    expect(await ben.next()).toMatchObject({ appended: { record } });
  });

  it('gets each held alert once', async () => {
    const { circleId, ada, ben } = await splitPair();
    const alerts = Array.from({ length: 10 }, () => sealed());
    for (const alert of alerts) {
      await actAt(first, ada, { type: 'hold.put', circleId, alert, delayMs: MINUTE_MS });
    }

    for (const { clock } of [first, second]) clock.jump(2 * MINUTE_MS);

    const heard = [...(await Promise.all(alerts.map(ben.next))), ...(await ben.unread())];
    expect(heard.map(({ appended }) => appended.record.id).sort()).toEqual(
      alerts.map(({ id }) => id).sort(),
    );
  });

  it('hears nothing after its removal', async () => {
    const { circleId, ada, ben, removeBen } = await splitPair();
    await removeBen();

    for (const instance of [first, second]) {
      await actAt(instance, ada, pointAct(circleId, sealed(2)));
    }

    expect(await ben.unread()).toEqual([{ type: 'key.rotated', circleId }]);
  });
});

describe('a member who moves to an instance with a slower clock', () => {
  it('has their points kept in order', async () => {
    const { circleId, path, ada, ben } = await splitPair();
    const [earlier, later] = [sealed(), sealed()];
    first.clock.jump(60 * MINUTE_MS);

    await actAt(first, ada, pointAct(circleId, earlier));
    await actAt(second, ada, pointAct(circleId, later));

    const page = await ben.get(`${path}/members/${ada.memberId}/points?afterUs=0`);
    expect(page.points).toMatchObject([earlier, later]);
  });
});

describe('an instance whose news is late', () => {
  it('gives a removed member no point that was stored after the removal', async () => {
    const { circleId, ada, ben, removeBen } = await splitPair();
    const point = sealed();
    const listener = second.line.stallListener();
    await removeBen();

    const answer = actAt(second, ada, pointAct(circleId, point));
    await expect.poll(() => stored(point)).toHaveLength(1);
    listener.resume();
    await answer;

    expect(await ben.unread()).toEqual([{ type: 'key.rotated', circleId }]);
  });

  it('takes a point under a key that it has yet to hear of', async () => {
    const { circleId, ada, removeBen } = await splitPair();
    const moved = await connectAt(second.url, ada);
    const point = sealed(2);
    const listener = second.line.stallListener();
    await removeBen();

    moved.send({ type: 'act', ref: 1, act: pointAct(circleId, point) });
    await moved.unread();
    listener.resume();

    await expect.poll(() => stored(point)).toHaveLength(1);
  });
});

describe('an instance that loses its listener', () => {
  it('makes its phones catch up', async () => {
    const { ben } = await splitPair();

    second.line.stallListener().cut();

    expect(await ben.closeCode).toBe(CLOSE_CODES.unavailable);
  });

  it('notices even when the line only goes silent', async () => {
    const { ben } = await splitPair();

    second.line.stallListener();

    expect(await ben.closeCode).toBe(CLOSE_CODES.unavailable);
  });

  it('knows of a removal that it missed', async () => {
    const { circleId, ada, ben, removeBen } = await splitPair();
    const listener = second.line.stallListener();
    await removeBen();
    listener.cut();
    await ben.closeCode;
    const returned = await reconnect(ben);

    await actAt(second, ada, recordAct(circleId, 'message', sealed(2)));

    expect(await returned.unread()).toEqual([]);
  });

  it('knows of a pause that it missed', async () => {
    const { circleId, ada, ben } = await splitPair();
    const listener = second.line.stallListener();
    await actAt(first, ada, { type: 'pause.set', pausedUntil: END_OF_TIME });
    listener.cut();
    await ben.closeCode;

    expect(await actAt(second, ada, pointAct(circleId))).toMatchObject({ code: 'paused' });
  });
});

describe('a cut database connection', () => {
  it('does not silence an SOS that was committed', async () => {
    const { circleId, ada, ben } = await splitPair();
    const record = sealed();
    second.line.cutAfter(record.id, 'commit');

    const { code } = await actAt(second, ada, recordAct(circleId, 'alert', record));

    expect([code, await ben.next()]).toMatchObject(['unavailable', { appended: { record } }]);
  });

  it('leaves one copy of a point that is sent again', async () => {
    const { circleId, ada } = await splitPair();
    const point = sealed();
    second.line.cutAfter(point.id);
    const send = () => actAt(second, ada, pointAct(circleId, point));

    expect([await send(), await send()]).toMatchObject([{ status: 503 }, { status: 204 }]);
    expect(await stored(point)).toHaveLength(1);
  });

  it('goes back to the pool even if it fails at BEGIN', async () => {
    const pool = second.parts.db.$client;
    second.line.cutAfter('begin read only');

    const attempt = second.parts.db.transaction(async () => 1, { accessMode: 'read only' });

    await expect(attempt).rejects.toThrow();
    await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
  });

  it('is replaced without a restart', async () => {
    const { circleId, ada, ben } = await splitPair();
    second.line.cutAll();
    await ben.closeCode;
    const returned = await reconnect(ben);

    await actAt(first, ada, pointAct(circleId));

    expect(await returned.next()).toMatchObject({ type: 'location.put' });
  });
});
