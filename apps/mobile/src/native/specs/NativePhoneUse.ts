import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  isInUse(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PhoneUse');
