import type { Cancel } from '@homeport/shared';
import { orientation, setUpdateIntervalForType } from 'react-native-sensors';
import type { Compass } from '../ports/compass';
import { headingOfRotation } from '../requests/headings';
import NativeHeading, { type Spec } from './specs/NativeHeading';

const SAMPLE_INTERVAL_MS = 60;

type Listener = Parameters<Compass['watch']>[0];

/** On iOS the orientation of react-native-sensors has no north, so it takes Core Location's. */
function watchCoreLocation(heading: Spec, listener: Listener): Cancel {
  const subscription = heading.onHeading(({ magneticDeg, accuracyDeg }) =>
    listener(accuracyDeg < 0 ? undefined : magneticDeg),
  );
  heading.start();
  return () => {
    heading.stop();
    subscription.remove();
  };
}

function watchRotationVector(listener: Listener): Cancel {
  setUpdateIntervalForType('orientation', SAMPLE_INTERVAL_MS);
  const subscription = orientation.subscribe({
    next: (rotation) => listener(headingOfRotation(rotation)),
    // Its one error is that the phone has no such sensor.
    error: () => listener(undefined),
  });
  return () => subscription.unsubscribe();
}

export function createNativeCompass(): Compass {
  return {
    watch: (listener) =>
      NativeHeading ? watchCoreLocation(NativeHeading, listener) : watchRotationVector(listener),
  };
}
