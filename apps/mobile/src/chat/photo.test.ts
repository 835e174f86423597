import { hex } from '@scure/base';
import { decode } from 'fast-png';
import { describe, expect, it } from 'vitest';
import { samplePhoto } from '../../dev/samples/photo';
import { withoutMetadata } from './photo';

const text = (words) => Buffer.from(words).toString('hex');
const segment = (marker, data) =>
  `ff${marker}${(data.length / 2 + 2).toString(16).padStart(4, '0')}${data}`;
const exif = (tiff) => segment('e1', text('Exif\0\0') + tiff.replaceAll(' ', ''));

const LOCATION = text('44.27 N');
const SCAN = `${segment('da', '0100')}12ff0034ffd056`;
const PICTURE = segment('db', '0001') + SCAN;
const jpeg = (...parts) => `ffd8${parts.join('')}ffd9`;
const strip = (file) => hex.encode(withoutMetadata(hex.decode(file)));

describe('a JPEG without its metadata', () => {
  it.each([
    ['Exif', exif(`4d4d002a 00000008 0001 8825 0004 00000001 0000001a 00000000 ${LOCATION}`)],
    ['XMP', segment('e1', text('http://ns.adobe.com/xap/1.0/\0') + LOCATION)],
    ['IPTC', segment('ed', LOCATION)],
    ['comment', segment('fe', LOCATION)],
  ])('has no %s', (_name, metadata) => {
    expect(strip(jpeg(metadata, PICTURE))).toBe(jpeg(PICTURE));
  });

  it('has none between its scans', () => {
    expect(strip(jpeg(PICTURE, segment('fe', LOCATION), SCAN))).toBe(jpeg(PICTURE, SCAN));
  });

  it('has nothing after its end', () => {
    expect(strip(jpeg(PICTURE) + LOCATION)).toBe(jpeg(PICTURE));
  });

  it('still says which way is up', () => {
    const turned = exif(`49492a00 08000000 0100 1201 0300 01000000 06000000 00000000 ${LOCATION}`);
    const onlyTurned = exif('4d4d002a 00000008 0001 0112 0003 00000001 00060000 00000000');

    expect(strip(jpeg(turned, PICTURE))).toBe(jpeg(onlyTurned, PICTURE));
  });

  it('keeps its colour profile', () => {
    const file = jpeg(segment('e2', text('ICC_PROFILE\0')), PICTURE);

    expect(strip(file)).toBe(file);
  });
});

it('takes only the metadata from a PNG', () => {
  const { bytes } = samplePhoto();
  const stripped = decode(withoutMetadata(bytes));

  expect(stripped.text).toEqual({});
  expect(Buffer.compare(stripped.data, decode(bytes).data)).toBe(0);
});

it('refuses a photo that is cut short', () => {
  expect(() => strip(`ffd8${PICTURE}`)).toThrow('That photo is damaged');
});

it('refuses a format that it cannot clean', () => {
  expect(() => strip(text('GIF89a'))).toThrow('Only JPEG and PNG');
});
