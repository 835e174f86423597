import { DAY_MS, MINUTE_MS } from '@homeport/shared';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createRelay } from '../create-relay';
import { claimDuePushes } from '../db/push-jobs';
import { newCircle, newClient, sealed } from '../testing/client';
import { createTestRelay } from '../testing/test-relay';

const relay = createTestRelay();

// Each client's push token is its member id.
const attemptsFor = ({ memberId }) =>
  relay.parts.pushSender.attempts.filter(({ token }) => token === memberId);

async function circleWithTokens() {
  const { circleId, clients } = await newCircle(relay.url, 2);
  const [ada, ben] = clients;
  for (const { post, memberId } of clients) await post('/v1/push-token', { token: memberId });
  const act = (body) => ada.post('/v1/acts', { circleId, ...body });

  async function sendSos() {
    const alert = sealed();
    const subject = { id: alert.id, effect: 'set' };
    await act({ type: 'record.put', record: { ...alert, type: 'alert', push: 'high', subject } });
    return alert.id;
  }
  return { ada, ben, act, sendSos };
}

/** Skips each wait between tries, but never jumps while a send is under way. */
async function runQueueDry() {
  let failuresSeen = 0;
  await expect
    .poll(async () => {
      const jobs = await relay.query('select failures from push_jobs');
      if (jobs[0]?.failures > failuresSeen) relay.clock.jump([2, 10, 60][failuresSeen++] * 1000);
      return jobs;
    })
    .toEqual([]);
}

describe('a record that asks for a push', () => {
  it('is pushed with no more than its id, its kind and fixed text', async () => {
    const { ben, sendSos } = await circleWithTokens();

    const id = await sendSos();
    await runQueueDry();

    expect(attemptsFor(ben)).toEqual([
      {
        token: ben.memberId,
        priority: 'high',
        kind: 'alert',
        ciphertextRef: id,
        notification: { title: 'Someone in your circle may need help', body: 'Open Homeport now.' },
      },
    ]);
  });

  it('is not pushed to its sender', async () => {
    const { ada, sendSos } = await circleWithTokens();

    await sendSos();
    await runQueueDry();

    expect(attemptsFor(ada)).toEqual([]);
  });

  it('is pushed to its sender too when it was held', async () => {
    const { ada, act } = await circleWithTokens();

    await act({ type: 'hold.put', alert: sealed(), delayMs: MINUTE_MS });
    relay.clock.jump(MINUTE_MS);

    await expect.poll(() => attemptsFor(ada)).toHaveLength(1);
  });

  it('is not pushed to a device that has cleared its token', async () => {
    const { ben, sendSos } = await circleWithTokens();
    await ben.post('/v1/push-token', { token: null });

    await sendSos();
    await runQueueDry();

    expect(attemptsFor(ben)).toEqual([]);
  });
});

describe('a backlog of place alerts', () => {
  it('lets a later SOS into the next batch', async () => {
    const { deviceId } = (await newClient(relay.url)).keys;
    // By the server's clock they are not due, so it leaves them to the test.
    const tomorrow = relay.clock.now() + DAY_MS;
    const queue = (count, kind, dueTs) =>
      relay.query(
        `insert into push_jobs (device_id, record_id, kind, priority, failures, due_ts)
         select $1, gen_random_uuid(), $2, 'high', 0, $3 from generate_series(1, $4::int)`,
        [deviceId, kind, dueTs, count],
      );
    onTestFinished(() => relay.query('delete from push_jobs'));
    await queue(500, 'place', tomorrow - 1);
    await queue(1, 'alert', tomorrow);

    const batch = await claimDuePushes(relay.parts.db, 'high', tomorrow);

    expect(batch).toContainEqual(expect.objectContaining({ deviceId, kind: 'alert' }));
  });
});

describe('a push that fails', () => {
  async function failingForBen() {
    const { ben, sendSos } = await circleWithTokens();
    relay.parts.pushSender.failingTokens.add(ben.memberId);
    await sendSos();
    return ben;
  }

  it('is retried three times', async () => {
    const ben = await failingForBen();

    await runQueueDry();

    expect(attemptsFor(ben)).toHaveLength(4);
  });

  it('is delivered once after the server has restarted', async () => {
    const ben = await failingForBen();
    await relay.stop();
    relay.parts.pushSender.failingTokens.clear();

    await relay.start();
    await runQueueDry();

    const delivered = relay.logLines.filter((line) => line.includes(ben.keys.deviceId));
    expect(delivered).toHaveLength(1);
  });
});

describe('registering a push token', () => {
  it('refuses a token with a line break', async () => {
    const { post } = await newClient(relay.url);

    expect(await post('/v1/push-token', { token: 'a\nb' })).toMatchObject({ code: 'bad_request' });
  });

  it('tells the phone when the server has no gateway', async () => {
    const { token } = await newClient(relay.url);
    const api = await createRelay({ ...relay.parts, pushSender: null });

    const reply = await api.inject({
      method: 'POST',
      url: '/v1/push-token',
      headers: { authorization: `Bearer ${token}` },
      body: { token: 'abc' },
    });
    await api.close();

    expect(reply.json()).toEqual({ hasGateway: false });
  });
});
