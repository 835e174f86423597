import { HOUR_MS, MINUTE_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { ALERT_END_RECORD, ALERT_RECORD } from '../safety/alert-record';
import { alarmsOn, alertsOn, sendSos } from './alerts';
import { invite, syncAll } from './family';
import { createWorld } from './harness';

const world = createWorld();
const SOS_NOTICE = 'Ben sent an SOS';

async function afterBensSos() {
  const [ada, ben] = await world.circleOf(2);
  await sendSos(ben);
  await ada.sync();
  return { ada, ben, alert: alertsOn(ada)[0] };
}

describe('responding to an alert', () => {
  it('shows the sender who has seen it', async () => {
    const { ada, ben, alert } = await afterBensSos();

    ada.app.safety.alerts.reply(alert, 'seen');

    await expect.poll(() => alertsOn(ben)[0].replies).toEqual({ [ada.circle.myId]: 'seen' });
  });

  it("takes I'm coming from the notification", async () => {
    const { ada, ben, alert } = await afterBensSos();
    const { notifier } = ada.ports;

    await notifier.press(notifier.tray.get(`alert/${alert.id}`), 'alert-coming');

    await expect.poll(() => ben.noticeTitles()).toContain('Ada is coming');
  });

  it('sounds once for someone in two circles with the sender', async () => {
    const [ada, ben] = await world.circleOf(2);
    await ben.app.membership.create('Friends');
    await invite(ben, ada);
    await syncAll(ada, ben);

    await sendSos(ben);
    await ada.sync();

    expect(alarmsOn(ada)).toEqual([SOS_NOTICE]);
  });

  it('shows an open alert to someone who joins', async () => {
    const { ada, alert } = await afterBensSos();
    const cleo = await world.phone('Cleo');

    await invite(ada, cleo);

    await expect.poll(() => alertsOn(cleo)).toMatchObject([{ id: alert.id }]);
  });
});

describe('ending an alert', () => {
  it('replaces the alarm with word that the sender is safe', async () => {
    const { ada, ben } = await afterBensSos();

    ben.app.safety.alerts.markSafe();

    await expect.poll(ada.trayTitles).toEqual(['Ben joined Family', 'Ben is safe']);
  });

  it('sounds no alarm on a phone that returns an hour after the end', async () => {
    const [ada, ben] = await world.circleOf(2);
    ada.goOffline();
    await sendSos(ben);
    ben.app.safety.alerts.markSafe();
    await ben.settle();
    world.clock.jump(HOUR_MS);

    await ada.goOnline();

    expect(ada.noticeTitles()).toEqual(['Ben joined Family', 'Ben is safe']);
  });

  it("lets no one else close it while the sender's phone is in touch", async () => {
    const { ada, alert } = await afterBensSos();

    await expect(ada.app.safety.alerts.close(alert)).rejects.toThrow('only they can end');
  });

  it("does not take the closer's own lack of signal for the sender's silence", async () => {
    const { ada, alert } = await afterBensSos();
    ada.goOffline();

    world.clock.jump(11 * MINUTE_MS);

    await expect(ada.app.safety.alerts.close(alert)).rejects.toThrow("You're offline");
  });

  it('tells a sender whose phone was dead who closed it', async () => {
    const { ada, ben, alert } = await afterBensSos();
    ben.kill();
    world.clock.jump(11 * MINUTE_MS);

    await ada.app.safety.alerts.close(alert);
    await ben.launch();

    await expect.poll(() => ben.noticeTitles()).toContain('Ada closed your alert');
  });

  it("passes on an I'm safe that had no signal until the alert was closed", async () => {
    const { ada, ben, alert } = await afterBensSos();
    ben.goOffline();
    ben.app.safety.alerts.markSafe();
    world.clock.jump(11 * MINUTE_MS);
    await ada.app.safety.alerts.close(alert);

    await ben.goOnline();

    await expect.poll(ada.trayTitles).toContain('Ben is safe');
  });

  it("does not take another member's word that the sender is safe", async () => {
    const { ada, ben, alert } = await afterBensSos();
    const body = { alertId: alert.id, outcome: 'safe', ts: world.clock.now() };

    ada.app.records.send(ALERT_END_RECORD, { circleId: ada.circle.id, body });

    await expect.poll(() => alertsOn(ben)[0].end?.outcome).toBe('closed');
  });

  it("ends a silent walker's alert when their phone is back", async () => {
    const [ada, ben] = await world.circleOf(2);
    const body = { kind: 'walk_silent', ts: world.clock.now(), location: null };

    ben.app.records.hold(ALERT_RECORD, {
      circleId: ben.circle.id,
      id: ben.app.newId(),
      dueTs: 0,
      body,
    });

    await expect.poll(() => ada.noticeTitles()).toContain("Ben's phone is back in touch");
  });
});

describe('a phone that takes pushes', () => {
  const FIXED_TEXT = 'Someone in your circle may need help';

  /** Resolves once the server has tried to push Ben's SOS to Ada. */
  async function afterAPushedSos(prepare = () => {}) {
    const { pushSender } = world.relay.parts;
    const [ada, ben] = await world.circleOf(2);
    const token = (ada.ports.push.address = ada.app.newId());
    await ada.restart();
    await syncAll(ada, ben);
    ada.ports.notifier.tray.clear();
    prepare(ada);
    await sendSos(ben);
    await expect.poll(() => pushSender.attempts.some((push) => push.token === token)).toBe(true);
    return { ada, alertId: alertsOn(ben)[0].id };
  }

  const fallAsleep = (phone) => phone.app.link.close();

  it('wakes to swap the fixed text for the decrypted alert', async () => {
    const { ada } = await afterAPushedSos(fallAsleep);

    await ada.ports.push.collect();

    expect(ada.trayTitles()).toEqual([SOS_NOTICE]);
  });

  it('shows an alert once that comes both ways', async () => {
    const { ada } = await afterAPushedSos();
    await ada.sync();

    await ada.ports.push.collect();

    expect(ada.noticeTitles().filter((title) => title === SOS_NOTICE)).toEqual(ada.trayTitles());
  });

  it('keeps the fixed text if it cannot fetch the alert', async () => {
    const { ada } = await afterAPushedSos(fallAsleep);
    ada.interceptOnce('/pushes', (send) => send().finally(ada.goOffline));

    await ada.ports.push.collect();

    expect(ada.trayTitles()).toEqual([FIXED_TEXT]);
  });

  it('opens the alert when the fixed text is tapped', async () => {
    const { ada, alertId } = await afterAPushedSos(fallAsleep);

    await ada.ports.push.tap(alertId);

    const { destination } = ada.app.notices.pending.getState();
    expect(destination).toEqual({ screen: 'Alert', circleId: ada.circle.id, id: alertId });
  });

  it('still gets the alert by socket when the push fails', async () => {
    const { failingTokens } = world.relay.parts.pushSender;

    const { ada } = await afterAPushedSos((phone) => failingTokens.add(phone.ports.push.address));

    await expect.poll(() => alarmsOn(ada)).toEqual([SOS_NOTICE]);
  });
});
