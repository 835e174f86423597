export interface Grants {
  location: 'unasked' | 'denied' | 'whenInUse' | 'always';
  notifications: 'unasked' | 'denied' | 'granted';
  /** The phone's own switch, for all apps. */
  isLocationOn: boolean;
  isPrecise: boolean;
  /** Android's battery optimisation, or Low Power Mode. */
  isBatteryRestricted: boolean;
}

export interface Permissions {
  read(): Promise<Grants>;
  /** Each resolves once the person has answered, whichever way. */
  askLocation(level: 'whenInUse' | 'always'): Promise<void>;
  askNotifications(): Promise<void>;
  openSettings(page: 'app' | 'location' | 'battery'): Promise<void>;
}
