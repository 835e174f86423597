import { base64, hex } from '@scure/base';
import { UserError } from '../core/errors';
import type { PhotoPicker, PhotoSource } from '../ports/photo-picker';
import { stripJpeg } from './strip-jpeg';
import { stripPng } from './strip-png';

const MAX_SIDE_PX = 1600;

const FORMATS = [
  { signature: 'ffd8ff', mimeType: 'image/jpeg', strip: stripJpeg },
  { signature: '89504e47', mimeType: 'image/png', strip: stripPng },
];

function formatOf(file: Uint8Array): (typeof FORMATS)[number] {
  const start = hex.encode(file.subarray(0, 4));
  const format = FORMATS.find(({ signature }) => start.startsWith(signature));
  if (!format) throw new UserError('Only JPEG and PNG photos work in the chat.');
  return format;
}

/** A file that cannot be cleaned is refused, since it may say where it was taken. */
export function withoutMetadata(file: Uint8Array): Uint8Array {
  try {
    return formatOf(file).strip(file);
  } catch (error) {
    if (error instanceof RangeError) throw new UserError('That photo is damaged. Choose another.');
    throw error;
  }
}

/** Lets a screen draw the photo from memory, so that it never becomes a file. */
export function photoUri(file: Uint8Array): string {
  return `data:${formatOf(file).mimeType};base64,${base64.encode(file)}`;
}

/** Gives a photo that is ready to send. */
export async function pickPhoto(
  picker: PhotoPicker,
  source: PhotoSource,
): ReturnType<PhotoPicker['pick']> {
  try {
    const picked = await picker.pick(source, MAX_SIDE_PX);
    if (typeof picked === 'string') return picked;
    return { ...picked, bytes: withoutMetadata(picked.bytes) };
  } finally {
    await picker.removeCopies();
  }
}
