import { SECOND_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { alarmsOn, alertsOn } from '../alerts';
import { crash } from '../drive';
import { createWorld, near } from '../harness';

const world = createWorld();
const CRASH_NOTICE = 'Cleo may have been in a crash';

async function afterCleosCrash() {
  const [ada, ben, cleo] = await world.circleOf(3);
  await crash(cleo);
  return { ada, ben, cleo };
}

/** Resolves once the server has released or dropped whatever it held. */
async function waitOutTheMinute() {
  world.clock.jump(60 * SECOND_MS);
  await expect.poll(() => world.relay.query('select id from holds')).toEqual([]);
}

describe('check 6: an unanswered crash prompt alerts the circle', () => {
  it('alerts no one while the prompt is counting down', async () => {
    const { ada, cleo } = await afterCleosCrash();

    world.clock.jump(40 * SECOND_MS);
    await cleo.sync();
    await ada.sync();

    expect(alarmsOn(ada)).toEqual([]);
  });

  it('alerts every member once after 60 s', async () => {
    const { ada, ben } = await afterCleosCrash();

    await waitOutTheMinute();
    await Promise.all([ada.sync(), ben.sync()]);

    expect([alarmsOn(ada), alarmsOn(ben)]).toEqual([[CRASH_NOTICE], [CRASH_NOTICE]]);
  });

  it('includes the location', async () => {
    const { ada, cleo } = await afterCleosCrash();

    world.clock.jump(60 * SECOND_MS);

    await expect.poll(() => alertsOn(ada)[0]?.location).toEqual(near(cleo.ports.locator.reading));
  });

  it('includes the location of a phone that was destroyed', async () => {
    const { ada, cleo } = await afterCleosCrash();

    cleo.kill();
    await waitOutTheMinute();

    await expect.poll(() => alertsOn(ada)[0]?.location).toEqual(near(cleo.ports.locator.reading));
  });

  it('includes the location of a paused phone that was destroyed', async () => {
    const [ada, ben] = await world.circleOf(2);
    ben.app.sharing.pause('untilResumed');
    await crash(ben);

    ben.kill();
    await waitOutTheMinute();

    await expect.poll(() => alertsOn(ada)[0]?.location).toEqual(near(ben.ports.locator.reading));
  });

  it('alerts once for a destroyed phone when the server restarts meanwhile', async () => {
    const { ada, cleo } = await afterCleosCrash();
    cleo.kill();

    await world.relay.stop();
    await world.relay.start();
    await waitOutTheMinute();

    await expect.poll(() => ada.sync().then(() => alarmsOn(ada))).toEqual([CRASH_NOTICE]);
  });
});

describe('check 6: the crash prompt', () => {
  const promptOn = (phone) => phone.ports.notifier.tray.get('crash-prompt');

  it('asks with a full-screen notification', async () => {
    const { cleo } = await afterCleosCrash();

    expect(promptOn(cleo)).toMatchObject({ title: 'Are you OK?', isFullScreen: true });
  });

  it("takes I'm OK from its notification after a restart", async () => {
    const { ada, cleo } = await afterCleosCrash();
    await cleo.restart();

    await cleo.ports.notifier.press(promptOn(cleo), 'crash-ok');
    await waitOutTheMinute();
    await ada.sync();

    expect(alertsOn(ada)).toEqual([]);
  });

  it('gives way to word that the alert is on', async () => {
    const { cleo } = await afterCleosCrash();

    await waitOutTheMinute();

    await expect.poll(cleo.trayTitles).toEqual(['Your crash alert is on']);
  });

  it.each([
    ['askForHelp', true],
    ['answerOk', false],
  ])("after %s, is over the phone's own lock: %s", async (answer, isOverLock) => {
    const [ada] = await world.circleOf(1);
    await crash(ada);

    ada.app.safety.crashPrompt[answer]();

    expect(ada.ports.lifecycle.isOverLock()).toBe(isOverLock);
  });

  it('sends the alert at once on Need help', async () => {
    const { ada, cleo } = await afterCleosCrash();

    cleo.app.safety.crashPrompt.askForHelp();

    await expect
      .poll(() => alertsOn(ada))
      .toMatchObject([{ kind: 'crash_unanswered', hasAskedForHelp: true }]);
  });

  it("warns that the circle may be alerted when I'm OK has no signal", async () => {
    const { cleo } = await afterCleosCrash();
    cleo.goOffline();

    cleo.app.safety.crashPrompt.answerOk();
    world.clock.jump(10 * SECOND_MS);

    await expect.poll(() => cleo.noticeTitles()).toContain("Your answer isn't sent yet");
  });

  it("takes back an alert that went out because I'm OK had no signal", async () => {
    const { ada, cleo } = await afterCleosCrash();
    cleo.goOffline();
    cleo.app.safety.crashPrompt.answerOk();
    await waitOutTheMinute();

    await cleo.goOnline();

    await expect.poll(() => ada.noticeTitles()).toContain('Cleo is safe');
  });

  it('ends a pause, so that the circle sees where the crash was', async () => {
    const [ada, ben] = await world.circleOf(2);
    ben.app.sharing.pause('untilResumed');
    await crash(ben);

    await waitOutTheMinute();

    await expect.poll(() => ada.positionOf(ben)).toEqual(near(ben.ports.locator.reading));
  });
});
