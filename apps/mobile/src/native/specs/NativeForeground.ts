import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Runs the foreground service, under which the socket and timers outlive the screens. */
  keepRunning(isWanted: boolean): void;
  /** Keeps the processor on until it has been released as often as acquired. */
  acquireWakeLock(): void;
  releaseWakeLock(): void;
  /** Lets the app draw over the phone's lock screen. */
  showOverLock(isShown: boolean): void;
  hideFromSwitcher(isHidden: boolean): void;
}

/** Android only. */
export default TurboModuleRegistry.get<Spec>('Foreground');
