import { AppRegistry, AppState, Linking, type AppStateStatus } from 'react-native';
import type { Lifecycle, Visibility } from '../ports/lifecycle';
import type { Launching } from './launching';
import Foreground from './specs/NativeForeground';

export function createNativeLifecycle({ onNewWindow }: Launching): Lifecycle {
  let hearLink: ((url: string) => void) | undefined;
  // Handed over while the app starts, so that an SOS link gets in ahead of the lock's prompt.
  let earlyLink: string | undefined;

  function deliver(url: string | null | undefined): void {
    if (!url) return;
    if (hearLink) hearLink(url);
    else earlyLink = url;
  }

  Linking.addEventListener('url', ({ url }) => deliver(url));
  onNewWindow(() => Linking.getInitialURL().then(deliver));
  // Android runs timers in the background only during a task. ConnectionService ends this one.
  AppRegistry.registerHeadlessTask('KeepTimersRunning', () => () => new Promise(() => undefined));

  return {
    visibility: () => visibilityOf(AppState.currentState),
    onChange: (listener) =>
      AppState.addEventListener('change', (state) => listener(visibilityOf(state))),
    onLink(listener) {
      hearLink = listener;
      if (earlyLink) listener(earlyLink);
    },
    keepRunning: (isWanted) => Foreground?.keepRunning(isWanted),
    showOverLock: (isShown) => Foreground?.showOverLock(isShown),
  };
}

function visibilityOf(state: AppStateStatus): Visibility {
  return state === 'active' || state === 'inactive' ? state : 'background';
}
