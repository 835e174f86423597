import { MINUTE_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { chatNoticesOf, say, textsOf } from '../chatting';
import { driveFor, startDriving, stopDriving } from '../drive';
import { createWorld } from '../harness';

const world = createWorld();

const channelsHeardBy = (phone) => phone.ports.notifier.shown.map(({ channel }) => channel);

async function messagedWhileDriving() {
  const [ada, ben] = await world.circleOf(2);
  await startDriving(ben);
  await say(ada, 'Are you close?', 'Bring milk');
  await ben.sync();
  return { ada, ben };
}

describe('check 9: chat notifications are held while driving', () => {
  it('shows none during the drive', async () => {
    const { ben } = await messagedWhileDriving();

    expect(textsOf(ben)).toHaveLength(2);
    expect(chatNoticesOf(ben)).toEqual([]);
  });

  it('shows a single summary after the stop', async () => {
    const { ben } = await messagedWhileDriving();

    await stopDriving(ben);
    await ben.sync();

    expect(chatNoticesOf(ben)).toMatchObject([
      { title: '2 new messages in Family', body: 'Ada: Bring milk' },
    ]);
  });

  it('keeps the hold across a restart', async () => {
    const { ada, ben } = await messagedWhileDriving();
    await ben.restart();
    await say(ada, 'And eggs');
    await ben.sync();

    await stopDriving(ben);

    expect(chatNoticesOf(ben)).toMatchObject([{ title: '3 new messages in Family' }]);
  });

  it('shows the summary when the fixes end with the drive', async () => {
    const { ben } = await messagedWhileDriving();
    for (const seconds of [150, 150, 150]) await driveFor(ben, seconds);
    await driveFor(ben, 20, 0);

    world.clock.jump(3.5 * MINUTE_MS);

    await expect.poll(() => chatNoticesOf(ben)).toHaveLength(1);
  });

  it('never holds Pick me up', async () => {
    const { ada, ben } = await messagedWhileDriving();

    await ada.app.requests.askForPickup(ada.circle.id);

    await expect.poll(() => channelsHeardBy(ben)).toContain('requests');
  });

  it('never holds an SOS', async () => {
    const { ada, ben } = await messagedWhileDriving();

    ada.app.safety.sos.startCountdown();
    ada.app.safety.sos.sendNow();

    await expect.poll(() => channelsHeardBy(ben)).toContain('alerts');
  });
});
