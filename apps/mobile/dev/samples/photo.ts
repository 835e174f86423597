import { encode } from 'fast-png';
import type { PickedPhoto } from '../../src/ports/photo-picker';

type Color = [red: number, green: number, blue: number];

const WIDTH = 480;
const HEIGHT = 360;
const HORIZON = 230;
const SUN = { x: 330, y: 190, radius: 36 };
const MAST_X = 150;

/** Written into the sample's metadata, as a camera would. */
export const SAMPLE_PHOTO_LOCATION = '44.2701 N, 87.6012 W';

/** A sailing boat at sunset, as a PNG file. */
export function samplePhoto(): PickedPhoto {
  const data = new Uint8Array(WIDTH * HEIGHT * 3);
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) data.set(colorAt(x, y), (y * WIDTH + x) * 3);
  }
  const size = { width: WIDTH, height: HEIGHT };
  const text = { Location: SAMPLE_PHOTO_LOCATION };
  return { ...size, bytes: encode({ ...size, data, channels: 3, text }) };
}

function colorAt(x: number, y: number): Color {
  const fromMast = Math.abs(x - MAST_X);
  if (y >= 256 && y < 274 && fromMast < 320 - y) return [30, 36, 52];
  if (y < 250 && fromMast > 2 && fromMast < (y - 120) / (x < MAST_X ? 2.4 : 3.4)) {
    return [252, 244, 228];
  }
  return y < HORIZON ? skyAt(x, y) : seaAt(x, y - HORIZON);
}

function skyAt(x: number, y: number): Color {
  if (Math.hypot(x - SUN.x, y - SUN.y) < SUN.radius) return [255, 236, 170];
  return [80 + y * 0.75, 120 + y * 0.25, 190 - y * 0.3];
}

function seaAt(x: number, depth: number): Color {
  const isGlitter = depth % 9 < 3 && Math.abs(x - SUN.x) < 34 + 14 * Math.sin(depth / 4);
  return isGlitter ? [250, 205, 140] : [40 - depth * 0.2, 100 - depth * 0.35, 135 - depth * 0.35];
}
