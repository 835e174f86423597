import { accelerometer, setUpdateIntervalForType } from 'react-native-sensors';
import type { Ports } from '../ports';
import type { Acceleration, Accelerometer } from '../ports/accelerometer';
import { sizeInG } from './acceleration-units';

/** Android drops any sample that comes early, so asking for 100 Hz gives no less than 50. */
const SAMPLE_MS = 10;

export function createAccelerometer(
  platform: Ports['platform'],
  reportError: Ports['reportError'],
): Accelerometer {
  let hear: ((sample: Acceleration) => void) | undefined;
  let subscription: { unsubscribe(): void } | undefined;

  return {
    start(listener) {
      hear = listener;
      // It has to come first: Android refuses the library's default, which is the highest rate.
      setUpdateIntervalForType('accelerometer', SAMPLE_MS);
      subscription ??= accelerometer.subscribe({
        next: (reading) => hear?.({ ts: reading.timestamp, g: sizeInG(reading, platform) }),
        error: reportError,
      });
    },

    stop() {
      subscription?.unsubscribe();
      subscription = undefined;
    },
  };
}
