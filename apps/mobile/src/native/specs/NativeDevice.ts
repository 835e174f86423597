import { TurboModuleRegistry, type TurboModule } from 'react-native';

interface BuildSettings {
  serverUrl: string;
  hasMapsKey: boolean;
}

export interface Spec extends TurboModule {
  buildSettings(): BuildSettings;
  /** Negative when the phone does not know. */
  batteryPercent(): Promise<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Device');
