import type { LatLon } from '@homeport/shared';

/** A position as the phone reports it, before any filter. */
export interface RawFix extends LatLon {
  ts: number;
  accuracyM: number;
  /** Missing or negative when the phone does not know. */
  speedMps?: number;
  /** Percent. Missing or negative when the phone does not know. */
  battery?: number;
}

/** How hard the GPS works. `driving` gives a fix every second, and `live` every five. */
export type TrackingMode = 'off' | 'normal' | 'lost' | 'live' | 'driving';

export interface Region extends LatLon {
  id: string;
  radiusM: number;
}

/** The phone stays awake until a listener's promise settles. */
export interface Locator {
  setMode(mode: TrackingMode): Promise<void>;
  /** One new fix, or nothing if none comes in time. */
  currentFix(): Promise<RawFix | undefined>;
  /** Crossing the edge of one of these wakes the app with a fix. It takes the `always` grant. */
  watchRegions(regions: Region[]): Promise<void>;
  onFix(listener: (fix: RawFix) => Promise<void>): void;
  /** A heartbeat, the network's return, or a change to the location settings. */
  onWake(listener: () => Promise<void>): void;
}
