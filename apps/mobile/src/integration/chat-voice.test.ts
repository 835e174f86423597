import { MINUTE_MS, SECOND_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { asText, attachmentOn, openOn, plainFilesOn } from './chatting';
import { createWorld } from './harness';

const world = createWorld();

const toggleOn = (phone) => phone.app.chat.player.toggle(phone.circle.id, attachmentOn(phone));
const playbackOn = (phone) => phone.app.chat.player.store.getState().playback;

async function record({ app: { chat } }, durationMs) {
  await chat.recorder.start();
  world.clock.jump(durationMs);
  await expect.poll(() => chat.recorder.store.getState().durationMs).toBeGreaterThan(SECOND_MS);
}

async function sendVoice(phone) {
  await record(phone, MINUTE_MS);
  const note = await phone.app.chat.recorder.finish();
  phone.app.chat.sendVoice(phone.circle.id, note);
  await phone.settle();
  return asText(note.sound);
}

async function listening() {
  const [ada, ben] = await world.circleOf(2);
  await sendVoice(ada);
  await ben.sync();
  await toggleOn(ben);
  return ben;
}

describe('a voice note', () => {
  it("made offline arrives even if the phone's files are lost meanwhile", async () => {
    const [ada, ben] = await world.circleOf(2);
    ada.goOffline();
    const sound = await sendVoice(ada);
    ada.ports.files.contents.clear();
    await ada.restart();

    await ada.goOnline();

    await expect.poll(() => openOn(ben)).toBe(sound);
  });

  it('that is still unsent goes out from a new phone after a transfer', async () => {
    const [ada, ben] = await world.circleOf(2);
    ada.goOffline();
    const sound = await sendVoice(ada);
    await world.replacementFor(ada);

    await expect.poll(() => openOn(ben)).toBe(sound);
  });

  it('turns the microphone off after 2 min', async () => {
    const [ada] = await world.circleOf(1);

    await record(ada, 2 * MINUTE_MS);

    await expect.poll(ada.ports.microphone.isOn).toBe(false);
  });

  it('is kept when leaving the app ends the recording', async () => {
    const [ada] = await world.circleOf(1);
    await record(ada, 10 * SECOND_MS);

    ada.ports.lifecycle.setVisibility('background');

    await expect.poll(() => ada.app.chat.recorder.store.getState().sound).toBeDefined();
  });

  it('leaves no plain file after a kill while recording', async () => {
    const [ada] = await world.circleOf(1);
    await record(ada, 10 * SECOND_MS);

    await ada.restart();

    expect(plainFilesOn(ada)).toHaveLength(0);
  });

  it('shows how far it has played', async () => {
    const ben = await listening();

    world.clock.jump(20 * SECOND_MS);

    await expect.poll(() => playbackOn(ben).positionMs).toBeGreaterThanOrEqual(20 * SECOND_MS);
  });

  it('leaves no plain file once it has played', async () => {
    const ben = await listening();

    world.clock.jump(2 * MINUTE_MS);

    await expect.poll(() => plainFilesOn(ben)).toHaveLength(0);
  });

  it('leaves no plain file after a kill while playing', async () => {
    const ben = await listening();

    await ben.restart();

    expect(plainFilesOn(ben)).toHaveLength(0);
  });
});
