import { SECOND_MS } from '@homeport/shared';
import { utf8 } from '@scure/base';

const SAMPLES_PER_S = 6000;
const HEADER_BYTES = 44;
const NOTE_MS = 450;
const TUNE_HZ = [392, 440, 523, 440, 392, 330, 294, 330];

export function loudnessAt(ms: number): number {
  const fading = 1 - (ms % NOTE_MS) / NOTE_MS;
  return fading * (0.7 + 0.3 * Math.sin(ms / 700));
}

/** A plucked tune, as an 8-bit mono WAV file. */
export function sampleSound(durationMs: number): Uint8Array {
  const count = Math.round((durationMs / SECOND_MS) * SAMPLES_PER_S);
  const file = new Uint8Array(HEADER_BYTES + count);
  writeHeader(file);
  for (let index = 0; index < count; index++) {
    const ms = (index / SAMPLES_PER_S) * SECOND_MS;
    const hertz = TUNE_HZ[Math.floor(ms / NOTE_MS) % TUNE_HZ.length] ?? 0;
    const wave = Math.sin((2 * Math.PI * hertz * ms) / SECOND_MS);
    file[HEADER_BYTES + index] = 128 + 50 * loudnessAt(ms) * wave;
  }
  return file;
}

export function durationMsOf(sound: Uint8Array): number {
  return ((sound.length - HEADER_BYTES) / SAMPLES_PER_S) * SECOND_MS;
}

function writeHeader(file: Uint8Array): void {
  const view = new DataView(file.buffer);
  file.set(utf8.decode('RIFF....WAVEfmt \x10\0\0\0\x01\0\x01\0........\x01\0\x08\0data'));
  view.setUint32(4, file.length - 8, true);
  view.setUint32(24, SAMPLES_PER_S, true);
  view.setUint32(28, SAMPLES_PER_S, true);
  view.setUint32(40, file.length - HEADER_BYTES, true);
}
