import { joinBytes } from '@homeport/crypto';
import { hex } from '@scure/base';

const MARKER = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const FIRST_APP_SEGMENT = 0xe0;
const EXIF = 0xe1;
/** The segments that say how to read the colours, each with the name that it starts with. */
const COLOR_SEGMENTS = new Map([
  [0xe2, 'ICC_PROFILE'],
  [0xee, 'Adobe'],
]);

const ORIENTATION_TAG = 0x0112;
const TIFF_OFFSET = 10;
const TIFF_ENTRY_BYTES = 12;
/** An Exif segment with one entry, the orientation, split where its value goes. */
const BARE_EXIF = {
  before: 'ffe100224578696600004d4d002a000000080001011200030000000100',
  after: '000000000000',
};

/**
 * Keeps the picture, its colours and which way is up. Whatever follows the picture goes too, since
 * phones put films and further photos there. Throws a RangeError if the file is cut short.
 */
export function stripJpeg(file: Uint8Array): Uint8Array {
  const view = viewOf(file);
  const kept = [file.subarray(0, 2)];
  let at = 2;

  while (view.getUint8(at + 1) !== END_OF_IMAGE) {
    if (file[at] !== MARKER) throw new RangeError('A JPEG segment is out of place');
    const type = view.getUint8(at + 1);
    const headerEnd = at + 2 + view.getUint16(at + 2);
    const end = type === START_OF_SCAN ? endOfScan(file, headerEnd) : headerEnd;
    kept.push(harmlessPartOf(type, file.subarray(at, end)));
    at = end;
  }
  return joinBytes(...kept, Uint8Array.of(MARKER, END_OF_IMAGE));
}

function harmlessPartOf(type: number, segment: Uint8Array): Uint8Array {
  if (type < FIRST_APP_SEGMENT || isNamed(segment, COLOR_SEGMENTS.get(type))) return segment;
  const orientation = type === EXIF && isNamed(segment, 'Exif') && orientationIn(segment);
  if (!orientation) return new Uint8Array();
  const { before, after } = BARE_EXIF;
  return joinBytes(hex.decode(before), Uint8Array.of(orientation), hex.decode(after));
}

/** Inside a scan, the marker byte is followed only by a zero or a restart number. */
function endOfScan(file: Uint8Array, from: number): number {
  for (let at = file.indexOf(MARKER, from); at >= 0; at = file.indexOf(MARKER, at + 1)) {
    const next = file[at + 1] ?? 0;
    const isRestart = next >= 0xd0 && next <= 0xd7;
    if (next !== 0 && next !== MARKER && !isRestart) return at;
  }
  return file.length;
}

function orientationIn(exif: Uint8Array): number | undefined {
  const tiff = viewOf(exif.subarray(TIFF_OFFSET));
  const isLittleEndian = String.fromCharCode(tiff.getUint8(0)) === 'I';
  const directory = tiff.getUint32(4, isLittleEndian);

  for (let index = 0; index < tiff.getUint16(directory, isLittleEndian); index++) {
    const entry = directory + 2 + index * TIFF_ENTRY_BYTES;
    if (tiff.getUint16(entry, isLittleEndian) === ORIENTATION_TAG) {
      return tiff.getUint16(entry + 8, isLittleEndian);
    }
  }
  return undefined;
}

function isNamed(segment: Uint8Array, name: string | undefined): boolean {
  return (
    name !== undefined && String.fromCharCode(...segment.subarray(4, 4 + name.length)) === name
  );
}

function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
