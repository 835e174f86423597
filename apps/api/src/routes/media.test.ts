import { randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS, MAX_MEDIA_BYTES, MEDIA_CONTENT_TYPE, MEDIA_QUOTA } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { newCircle, newClient } from '../testing/client';
import { createTestRelay } from '../testing/test-relay';

const relay = createTestRelay();

async function upload({ token }, path, options = {}) {
  const { kind = 'voice', body = randomBytes(100), type = MEDIA_CONTENT_TYPE } = options;
  const response = await fetch(`${relay.url}${path}?kind=${kind}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${token}`, 'content-type': type },
    body,
  });
  return { status: response.status, ...JSON.parse((await response.text()) || '{}') };
}

async function download({ token }, path) {
  const response = await fetch(relay.url + path, { headers: { authorization: `Bearer ${token}` } });
  return Buffer.from(await response.arrayBuffer());
}

async function circleWithFile() {
  const { circleId, path, clients } = await newCircle(relay.url, 2);
  const newPath = () => `${path}/media/${randomUUID()}`;
  const [filePath, body] = [newPath(), randomBytes(1000)];
  await upload(clients[0], filePath, { body });
  return { circleId, path, newPath, filePath, body, ada: clients[0], ben: clients[1] };
}

async function circleAtItsQuota() {
  const circle = await circleWithFile();
  await relay.query('update media set size_bytes = $1 where circle_id = $2', [
    MEDIA_QUOTA.bytes,
    circle.circleId,
  ]);
  return circle;
}

describe('a stored file', () => {
  it('reaches another member byte for byte', async () => {
    const { ben, filePath, body } = await circleWithFile();

    expect(await download(ben, filePath)).toEqual(body);
  });

  it('is refused to a member who has left', async () => {
    const { ben, path, filePath } = await circleWithFile();
    await ben.post(`${path}/leave`);

    expect(await ben.get(filePath)).toMatchObject({ status: 403 });
  });

  it('cannot be fetched through another circle', async () => {
    const [ours, theirs] = [await circleWithFile(), await circleWithFile()];

    const reply = await theirs.ada.get(ours.filePath.replace(ours.path, theirs.path));

    expect(reply).toMatchObject({ status: 404, message: 'That no longer exists.' });
  });

  it('cannot be overwritten', async () => {
    const { ben, filePath, body } = await circleWithFile();
    await upload(ben, filePath);

    expect(await download(ben, filePath)).toEqual(body);
  });

  it('is deleted with its circle', async () => {
    const { ada, ben, path, circleId } = await circleWithFile();
    for (const member of [ada, ben]) await member.post(`${path}/leave`);

    expect(await relay.query('select id from media where circle_id = $1', [circleId])).toEqual([]);
  });
});

describe('an upload', () => {
  it('is refused from outside the circle', async () => {
    const { newPath } = await circleWithFile();

    expect(await upload(await newClient(relay.url), newPath())).toMatchObject({ status: 403 });
  });

  it('needs a subscription if it is a photo', async () => {
    const { ada, newPath } = await circleWithFile();

    expect((await upload(ada, newPath(), { kind: 'photo' })).code).toBe('needs_subscription');
  });

  it('is told the limit if it is too large', async () => {
    const { ada, newPath } = await circleWithFile();

    const reply = await upload(ada, newPath(), { body: randomBytes(MAX_MEDIA_BYTES.voice + 1) });

    expect(reply).toMatchObject({ status: 413, message: 'A voice note can be up to 1 MB.' });
  });

  it('is refused unless it is bytes', async () => {
    const { ada, newPath } = await circleWithFile();

    const reply = await upload(ada, newPath(), { body: '{}', type: 'application/json' });

    expect(reply).toMatchObject({ status: 400 });
  });

  it("is refused past the circle's quota", async () => {
    const { ada, newPath } = await circleAtItsQuota();

    expect((await upload(ada, newPath())).message).toContain('500 MB');
  });

  it('is taken again once older files no longer count', async () => {
    const { ada, newPath } = await circleAtItsQuota();
    relay.clock.jump((MEDIA_QUOTA.days + 1) * DAY_MS);

    expect(await upload(ada, newPath())).toEqual({ status: 204 });
  });
});
