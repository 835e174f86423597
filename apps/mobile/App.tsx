import { useMemo, type ReactNode } from 'react';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import type { Homeport } from './src/create-app';
import { AppContext } from './src/hooks/use-app';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Views } from './src/ports/views';
import { ThemeProvider } from './src/theme/ThemeProvider';

interface AppProps {
  app: Homeport;
  views: Views;
  /** The window's size and safe areas, where they are known before the first draw. */
  initialMetrics?: Metrics | null;
}

export function App({ app, views, initialMetrics }: AppProps): ReactNode {
  const handedIn = useMemo(() => ({ app, views }), [app, views]);
  return (
    <AppContext value={handedIn}>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <ThemeProvider>
          <RootNavigator />
        </ThemeProvider>
      </SafeAreaProvider>
    </AppContext>
  );
}
