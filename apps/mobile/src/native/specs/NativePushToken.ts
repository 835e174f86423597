import { TurboModuleRegistry, type TurboModule } from 'react-native';

interface ArrivedPush {
  deliveryId: string;
  ciphertextRef: string;
  isTapped: boolean;
}

export interface Spec extends TurboModule {
  /** In hex. Null if Apple refuses one, or gives none in time. */
  token(): Promise<string | null>;
  /** The oldest push not yet taken, as soon as there is one. */
  nextPush(): Promise<ArrivedPush>;
  /** Tells iOS that the app may sleep again. */
  finishPush(deliveryId: string): void;
}

/** iOS only. */
export default TurboModuleRegistry.get<Spec>('PushToken');
