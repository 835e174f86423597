import type { ReactNode } from 'react';
import { CircleLookScreen } from '../screens/billing/CircleLookScreen';
import { SubscriptionScreen } from '../screens/billing/SubscriptionScreen';
import { Stack } from './routes';

export const billingRoutes: ReactNode = (
  <>
    <Stack.Screen name="Subscription">
      {({ navigation }) => (
        <SubscriptionScreen
          onBack={navigation.goBack}
          onPrivacy={() => navigation.navigate('Privacy')}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="CircleLook">
      {({ navigation }) => (
        <CircleLookScreen
          onBack={navigation.goBack}
          onSubscription={() => navigation.navigate('Subscription')}
        />
      )}
    </Stack.Screen>
  </>
);
