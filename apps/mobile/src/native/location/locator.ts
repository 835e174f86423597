import { SECOND_MS } from '@homeport/shared';
import { AppState } from 'react-native';
import BackgroundGeolocation, { type Geofence } from 'react-native-background-geolocation';
import { oneAtATime } from '../../core/one-at-a-time';
import type { Locator, RawFix, Region } from '../../ports/locator';
import type { Launching } from '../launching';
import { stayAwake } from '../stay-awake';
import { currentFix } from './current-fix';
import { trackedFix } from './tracked-fix';
import { createTracking, isAlwaysAllowed } from './tracking';

/** Long enough for an SOS countdown to end after its sender has left the app. */
const LINGER_MS = 7 * SECOND_MS;

export function createNativeLocator({ whenStarted }: Launching): Locator {
  const tracking = createTracking();
  let hearFix: ((fix: RawFix) => Promise<void>) | undefined;
  let hearWake: (() => Promise<void>) | undefined;
  let regions: Region[] = [];

  async function deliver(location: unknown): Promise<void> {
    const fix = trackedFix(location);
    if (!fix) return;
    await whenStarted();
    await stayAwake(() => hearFix?.(fix));
  }

  async function wake(): Promise<void> {
    await whenStarted();
    await stayAwake(() => hearWake?.());
  }

  const replaceGeofences = oneAtATime(async () => {
    await BackgroundGeolocation.removeGeofences();
    // Both systems refuse geofences to an app that may locate only while in use.
    if (regions.length === 0 || !(await isAlwaysAllowed())) return;
    await BackgroundGeolocation.addGeofences(regions.map(toGeofence));
  });

  BackgroundGeolocation.onLocation(deliver);
  BackgroundGeolocation.onGeofence(({ location }) => deliver(location));
  BackgroundGeolocation.onHeartbeat(wake);
  BackgroundGeolocation.onPowerSaveChange(wake);
  BackgroundGeolocation.onConnectivityChange(wake);
  BackgroundGeolocation.onProviderChange(() => wake().then(tracking.renew));
  AppState.addEventListener('change', async (state) => {
    if (state === 'active') await tracking.renew();
    if (state === 'background') await stayAwake(() => linger().then(wake));
  });

  // Once its window is gone, Android sends every event here and none to the listeners above.
  BackgroundGeolocation.registerHeadlessTask(({ name, params }) => {
    if (name === 'location') return deliver(params);
    if (name === 'geofence') return deliver(params.location);
    return wake();
  });

  return {
    setMode: tracking.setMode,
    currentFix,
    watchRegions(wanted) {
      regions = wanted;
      return replaceGeofences();
    },
    onFix: (listener) => (hearFix = listener),
    onWake: (listener) => (hearWake = listener),
  };
}

function linger(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, LINGER_MS));
}

function toGeofence({ id, lat, lon, radiusM }: Region): Geofence {
  return {
    identifier: id,
    latitude: lat,
    longitude: lon,
    radius: radiusM,
    notifyOnEntry: true,
    notifyOnExit: true,
  };
}
