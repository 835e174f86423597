import type { ReactNode } from 'react';
import { FindScreen } from '../screens/find/FindScreen';
import { CheckInScreen } from '../screens/requests/CheckInScreen';
import { ChooseDestinationScreen } from '../screens/requests/ChooseDestinationScreen';
import { PickMeUpScreen } from '../screens/requests/PickMeUpScreen';
import { RequestScreen } from '../screens/requests/RequestScreen';
import { Stack } from './routes';

export const requestRoutes: ReactNode = (
  <>
    <Stack.Screen name="CheckIn">
      {({ navigation }) => (
        <CheckInScreen
          onBack={navigation.goBack}
          onSent={(id) => navigation.replace('Request', { id })}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="PickMeUp">
      {({ navigation }) => (
        <PickMeUpScreen
          onBack={navigation.goBack}
          onSent={(id) => navigation.replace('Request', { id })}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="ChooseDestination">
      {({ navigation, route }) => (
        <ChooseDestinationScreen
          kind={route.params.kind}
          onBack={navigation.goBack}
          onStarted={(id) => navigation.replace('Request', { id })}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Request">
      {({ navigation, route }) => (
        <RequestScreen
          requestId={route.params.id}
          onBack={navigation.goBack}
          onFind={(id) => navigation.navigate('Find', { id })}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Find">
      {({ navigation, route }) => (
        <FindScreen
          memberId={route.params.id}
          onBack={navigation.goBack}
          onMap={() => navigation.popTo('Tabs', { screen: 'Map' })}
        />
      )}
    </Stack.Screen>
  </>
);
