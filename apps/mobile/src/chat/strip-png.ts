import { joinBytes } from '@homeport/crypto';

const SIGNATURE_BYTES = 8;
/** Around a chunk's data: its length, its type and its checksum. */
const FRAME_BYTES = 12;
const PICTURE_CHUNKS = 'IHDR PLTE tRNS gAMA cHRM sRGB iCCP cICP IDAT IEND'.split(' ');

/** Keeps the picture and its colours. Throws a RangeError if the file is cut short. */
export function stripPng(file: Uint8Array): Uint8Array {
  const view = new DataView(file.buffer, file.byteOffset, file.length);
  const kept = [file.subarray(0, SIGNATURE_BYTES)];
  let at = SIGNATURE_BYTES;
  let type = '';

  while (type !== 'IEND') {
    const end = at + FRAME_BYTES + view.getUint32(at);
    type = String.fromCharCode(...file.subarray(at + 4, at + 8));
    if (PICTURE_CHUNKS.includes(type)) kept.push(file.subarray(at, end));
    at = end;
  }
  return joinBytes(...kept);
}
