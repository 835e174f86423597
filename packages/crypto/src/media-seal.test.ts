import { base64 } from '@scure/base';
import { expect, it } from 'vitest';
import { sealBox } from './box';
import { jsonToBytes } from './json-bytes';
import { openMedia, sealMedia } from './media-seal';
import { primitives } from './testing/node-primitives';

const PHOTO = Uint8Array.of(1, 2, 3);

it('opens a file with its reference', () => {
  const { ref, sealed } = sealMedia(primitives, PHOTO);

  expect([...openMedia(primitives, ref, sealed)]).toEqual([...PHOTO]);
});

it('gives every file a key of its own', () => {
  expect(sealMedia(primitives, PHOTO).ref.key).not.toBe(sealMedia(primitives, PHOTO).ref.key);
});

it('refuses another file from someone who knows the key', () => {
  const { ref } = sealMedia(primitives, PHOTO);
  const bound = jsonToBytes(['media', 1, ref.id]);
  const swapped = sealBox(primitives, base64.decode(ref.key), Uint8Array.of(4), bound);

  expect(openMedia(primitives, ref, swapped)).toBeUndefined();
});
