import type { ReactNode } from 'react';
import { HelpNearScreen } from '../screens/help/HelpNearScreen';
import { Stack } from './routes';

export const helpRoutes: ReactNode = (
  <Stack.Screen name="HelpNear">
    {({ navigation, route }) => (
      <HelpNearScreen key={route.params.id} memberId={route.params.id} onBack={navigation.goBack} />
    )}
  </Stack.Screen>
);
