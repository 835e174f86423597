import { MINUTE_MS, SECOND_MS } from '@homeport/shared';
import {
  DesiredAccuracy,
  LocationFilterPolicy,
  LogLevel,
  NotificationPriority,
  PersistMode,
  type Config,
} from 'react-native-background-geolocation';
import type { TrackingMode } from '../../ports/locator';

const HEARTBEAT_S = 5 * 60;
/** The most that the library allows. */
const VAGUEST_FIX_M = 500;

/** Android only. iOS has no interval, and reports by distance or else every second. */
const FIX_INTERVAL_MS: Record<TrackingMode, number> = {
  off: 30 * SECOND_MS,
  normal: 30 * SECOND_MS,
  lost: 2 * MINUTE_MS,
  live: 5 * SECOND_MS,
  driving: SECOND_MS,
};

/** In these modes the GPS stays on while the phone lies still. */
export function isContinuous(mode: TrackingMode): boolean {
  return mode !== 'off' && mode !== 'normal';
}

interface Circumstances {
  mode: TrackingMode;
  isIos: boolean;
  isAlwaysAllowed: boolean;
}

export function trackingConfig({ mode, isIos, isAlwaysAllowed }: Circumstances): Config {
  return {
    geolocation: {
      desiredAccuracy: DesiredAccuracy.High,
      // Android honours its interval only with no distance filter.
      distanceFilter: isIos && !isContinuous(mode) ? 20 : 0,
      disableElasticity: true,
      locationUpdateInterval: FIX_INTERVAL_MS[mode],
      fastestLocationUpdateInterval: SECOND_MS,
      allowIdenticalLocations: true,
      pausesLocationUpdatesAutomatically: !isContinuous(mode),
      // The library would prompt for anything more than it has. Onboarding does the asking.
      locationAuthorizationRequest: isAlwaysAllowed ? 'Always' : 'WhenInUse',
      disableLocationAuthorizationAlert: true,
      geofenceInitialTriggerEntry: false,
      // The app has its own filter, and a vague fix still moves the pin.
      filter: {
        policy: LocationFilterPolicy.PassThrough,
        useKalman: false,
        trackingAccuracyThreshold: VAGUEST_FIX_M,
      },
    },
    activity: { disableStopDetection: isContinuous(mode) },
    app: {
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      heartbeatInterval: HEARTBEAT_S,
      notification: {
        sticky: true,
        title: 'Homeport is using your location',
        text: 'Only your circle can see it.',
        channelName: 'Location in use',
        smallIcon: 'drawable/ic_notification',
        priority: NotificationPriority.Low,
      },
    },
    // The library's database and log are not encrypted, so no fix may go in either.
    persistence: { persistMode: PersistMode.None, disableProviderChangeRecord: true },
    logger: { logLevel: LogLevel.Off, debug: false },
  };
}
