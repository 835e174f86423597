import { AppState, Platform } from 'react-native';
import BackgroundGeolocation, {
  AuthorizationStatus,
  type State,
} from 'react-native-background-geolocation';
import { oneAtATime } from '../../core/one-at-a-time';
import type { TrackingMode } from '../../ports/locator';
import Foreground from '../specs/NativeForeground';
import { isContinuous, trackingConfig } from './tracking-config';

export interface Tracking {
  setMode(mode: TrackingMode): Promise<void>;
  /** Sets the library up again, for a new window or a changed permission. */
  renew(): Promise<void>;
}

export function createTracking(): Tracking {
  let wanted: TrackingMode | undefined;
  let applied: TrackingMode = 'off';

  const renew = oneAtATime(async () => {
    const mode = wanted;
    if (!mode) return;
    const { enabled, isMoving } = await configure(mode);
    if (mode === 'off' && enabled) await BackgroundGeolocation.stop();
    if (mode !== 'off' && !enabled) await BackgroundGeolocation.start();
    if (isContinuous(mode) && !isMoving) await BackgroundGeolocation.changePace(true);
    // A phone that lay still all along reports no stop, which would leave the GPS on.
    if (mode === 'normal' && isContinuous(applied)) await BackgroundGeolocation.changePace(false);
    applied = mode;
  });

  return {
    renew,
    setMode(mode) {
      // Android's accelerometer is silent while the processor sleeps, and would miss a crash.
      if (mode === 'driving' && wanted !== 'driving') Foreground?.acquireWakeLock();
      if (mode !== 'driving' && wanted === 'driving') Foreground?.releaseWakeLock();
      wanted = mode;
      return renew();
    },
  };
}

export async function isAlwaysAllowed(): Promise<boolean> {
  const { status } = await BackgroundGeolocation.getProviderState();
  return status === AuthorizationStatus.Always;
}

async function configure(mode: TrackingMode): Promise<State> {
  const isIos = Platform.OS === 'ios';
  const config = trackingConfig({ mode, isIos, isAlwaysAllowed: await isAlwaysAllowed() });
  // Each Android window needs its own `ready`, and gets no events if one came while there was no
  // window. A repeated `ready` only applies the config.
  return isIos || AppState.currentState === 'active'
    ? BackgroundGeolocation.ready(config)
    : BackgroundGeolocation.setConfig(config);
}
