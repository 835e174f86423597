import { SECOND_MS } from '@homeport/shared';
import { AppState } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import Geolocation, { type GeoPosition } from 'react-native-geolocation-service';
import type { RawFix } from '../../ports/locator';
import Device from '../specs/NativeDevice';
import { trackedFix } from './tracked-fix';

/** iOS gives a woken app about 30 s, and the fix has yet to be uploaded. */
const TIMEOUT_S = 15;

/** Both libraries fail for want of a signal or a permission, which to the app is just no fix. */
export function currentFix(): Promise<RawFix | undefined> {
  return AppState.currentState === 'active' ? foregroundFix() : backgroundFix();
}

async function foregroundFix(): Promise<RawFix | undefined> {
  const position = await new Promise<GeoPosition | undefined>((resolve) => {
    Geolocation.getCurrentPosition(resolve, () => resolve(undefined), {
      accuracy: { android: 'high', ios: 'nearestTenMeters' },
      timeout: TIMEOUT_S * SECOND_MS,
      maximumAge: 0,
      distanceFilter: 0,
      showLocationDialog: false,
      forceRequestLocation: true,
    });
  });
  if (!position) return undefined;
  const battery = { level: (await Device.batteryPercent()) / 100 };
  return trackedFix({ ...position, battery });
}

function backgroundFix(): Promise<RawFix | undefined> {
  const request = { samples: 2, timeout: TIMEOUT_S, maximumAge: 0, persist: false };
  return BackgroundGeolocation.getCurrentPosition(request).then(trackedFix, () => undefined);
}
