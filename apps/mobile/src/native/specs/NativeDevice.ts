import { TurboModuleRegistry, type TurboModule } from 'react-native';

interface BuildSettings {
  serverUrl: string;
  hasMapsKey: boolean;
}

export interface Spec extends TurboModule {
  buildSettings(): BuildSettings;
  /** Negative when the phone does not know. */
  batteryPercent(): Promise<number>;
  /** This phone's IPv4 address on Wi-Fi, if it is on one. */
  wifiAddress(): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Device');
