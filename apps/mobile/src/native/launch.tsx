import { createNanoEvents } from 'nanoevents';
import { useEffect, type ReactNode } from 'react';
import { AppRegistry, AppState } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { App } from '../../App';
import { createStartup, type Startup } from '../core/startup';
import { createApp, type Homeport } from '../create-app';
import type { Views } from '../ports/views';
import { StartScreen } from '../screens/start/StartScreen';
import type { Launching } from './launching';
import type { PhonePorts } from './ports';

/** Starts the app at once, since the phone may have woken it with no window to show. */
export function launch(createPorts: (launching: Launching) => PhonePorts, views: Views): void {
  const windows = createNanoEvents<{ opened(): void }>();
  const { openStorage, ...ports } = createPorts({
    whenStarted: () => startup.whenStarted(),
    onNewWindow: (listener) => windows.on('opened', listener),
  });
  const startup: Startup<Homeport> = createStartup(ports, async () =>
    createApp({ ...ports, storage: await openStorage() }),
  );

  function Root(): ReactNode {
    const { app, hasFailed } = useStore(startup.store);
    useEffect(() => windows.emit('opened'), []);
    if (app) return <App app={app} views={views} initialMetrics={initialWindowMetrics} />;
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StartScreen hasFailed={hasFailed} onRetry={startup.whenStarted} />
      </SafeAreaProvider>
    );
  }

  AppRegistry.registerComponent('Homeport', () => Root);
  AppState.addEventListener('change', startup.whenStarted);
  void startup.whenStarted();
}
