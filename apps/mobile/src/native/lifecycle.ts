import { createNanoEvents } from 'nanoevents';
import { AppRegistry, AppState, Linking, type AppStateStatus } from 'react-native';
import type { Lifecycle, Visibility } from '../ports/lifecycle';
import type { Launching } from './launching';
import Foreground from './specs/NativeForeground';

export function createNativeLifecycle({ whenStarted, onNewWindow }: Launching): Lifecycle {
  const links = createNanoEvents<{ opened(url: string): void }>();

  async function deliver(url: string | null | undefined): Promise<void> {
    if (!url) return;
    await whenStarted();
    links.emit('opened', url);
  }

  Linking.addEventListener('url', ({ url }) => deliver(url));
  onNewWindow(() => Linking.getInitialURL().then(deliver));
  // Android runs timers in the background only during a task. ConnectionService ends this one.
  AppRegistry.registerHeadlessTask('KeepTimersRunning', () => () => new Promise(() => undefined));

  return {
    visibility: () => visibilityOf(AppState.currentState),
    onChange: (listener) =>
      AppState.addEventListener('change', (state) => listener(visibilityOf(state))),
    onLink: (listener) => links.on('opened', listener),
    keepRunning: (isWanted) => Foreground?.keepRunning(isWanted),
  };
}

function visibilityOf(state: AppStateStatus): Visibility {
  return state === 'active' || state === 'inactive' ? state : 'background';
}
