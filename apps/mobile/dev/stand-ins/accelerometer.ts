import type { Clock } from '@homeport/shared';
import type { Acceleration, Accelerometer } from '../../src/ports/accelerometer';

const SAMPLE_MS = 10;

export interface StandInAccelerometer extends Accelerometer {
  isOn(): boolean;
  /** Plays readings in g at 100 Hz, of which the last is taken now. They are lost while it is off. */
  feel(...readings: number[]): void;
}

export function createStandInAccelerometer(clock: Clock): StandInAccelerometer {
  let hear: ((sample: Acceleration) => void) | undefined;

  return {
    start: (listener) => (hear = listener),
    stop: () => (hear = undefined),
    isOn: () => hear !== undefined,
    feel(...readings) {
      const firstTs = clock.now() - (readings.length - 1) * SAMPLE_MS;
      readings.forEach((g, index) => hear?.({ ts: firstTs + index * SAMPLE_MS, g }));
    },
  };
}
