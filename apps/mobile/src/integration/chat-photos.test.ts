import { DAY_MS, MAX_MEDIA_BYTES } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { SAMPLE_PHOTO_LOCATION } from '../../dev/samples/photo';
import { pickPhoto } from '../chat/photo';
import { asText, attachmentOn, openOn, PLAIN_FILE, plainFilesOn, say, textsOf } from './chatting';
import { createWorld } from './harness';

const world = createWorld();

async function sendPhoto({ app, ports, circle, settle }) {
  const photo = await pickPhoto(ports.photoPicker, 'library');
  const id = app.chat.sendPhoto(circle.id, photo);
  await settle();
  return { id, photo: asText(photo.bytes) };
}

async function circleWithPhoto() {
  const [ada, ben] = await world.circleOf(2);
  await world.subscribe(ada, ben);
  const { photo } = await sendPhoto(ada);
  await ben.sync();
  return { ada, ben, photo };
}

describe('a photo', () => {
  it('reaches the others without the place where it was taken', async () => {
    const { ben } = await circleWithPhoto();

    expect(await openOn(ben)).toMatch(PLAIN_FILE);
    expect(await openOn(ben)).not.toContain(SAMPLE_PHOTO_LOCATION);
  });

  it('is unreadable on the server', async () => {
    const { ada } = await circleWithPhoto();

    const [row] = await world.relay.query('select * from media where circle_id = $1', [
      ada.circle.id,
    ]);

    expect(asText(row.sealed)).not.toContain('\0\0\0\rIHDR');
  });

  it('leaves no plain file on either phone', async () => {
    const { ada, ben } = await circleWithPhoto();
    await openOn(ben);

    expect([ada, ben].flatMap(plainFilesOn)).toHaveLength(0);
  });

  it('stays after the subscription has ended', async () => {
    const { ben, photo } = await circleWithPhoto();

    world.clock.jump(90 * DAY_MS);

    expect(await openOn(ben)).toBe(photo);
  });

  it('opens offline once it has been seen', async () => {
    const { ben, photo } = await circleWithPhoto();
    await openOn(ben);

    ben.goOffline();

    expect(await openOn(ben)).toBe(photo);
  });

  it('is fetched after the phone has had to register again', async () => {
    const { ben, photo } = await circleWithPhoto();

    await world.relay.query(
      `update devices set token_hash = id where id = (select device_id from members where id = $1)`,
      [ben.circle.myId],
    );

    expect(await openOn(ben)).toBe(photo);
  });

  it('is gone from a phone that leaves the circle', async () => {
    const { ada } = await circleWithPhoto();

    await ada.app.membership.leave(ada.circle.id);

    await expect.poll(() => ada.ports.files.names()).toEqual([]);
  });

  it('is refused at once, with the limit, if it is too large', async () => {
    const [ada] = await world.circleOf(1);
    const photo = { bytes: new Uint8Array(MAX_MEDIA_BYTES.photo), width: 1, height: 1 };

    expect(() => ada.app.chat.sendPhoto(ada.circle.id, photo)).toThrow('up to 4 MB');
  });
});

describe('a photo that the server refuses', () => {
  it('holds up no later message', async () => {
    const [ada, ben] = await world.circleOf(2);
    await sendPhoto(ada);

    await say(ada, 'Never mind');

    await expect.poll(() => textsOf(ben)).toEqual(['Never mind']);
  });

  it('goes through when tried again with a subscription', async () => {
    const [ada, ben] = await world.circleOf(2);
    const { id, photo } = await sendPhoto(ada);
    await world.subscribe(ada, ben);

    ada.app.chat.retry(ada.circle.id, id);

    await expect.poll(() => openOn(ben)).toBe(photo);
  });

  it('leaves nothing in storage once deleted', async () => {
    const [ada] = await world.circleOf(1);
    const { id } = await sendPhoto(ada);
    const mediaId = attachmentOn(ada).id;

    ada.app.chat.discard(ada.circle.id, id);

    expect(ada.ports.storage.keys().join()).not.toContain(mediaId);
  });
});
