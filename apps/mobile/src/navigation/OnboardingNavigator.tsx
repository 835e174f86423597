import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { JoinCircleScreen } from '../screens/circles/JoinCircleScreen';
import { NewCircleScreen } from '../screens/circles/NewCircleScreen';
import { PermissionSteps } from '../screens/onboarding/PermissionSteps';
import { ProfileStep } from '../screens/onboarding/ProfileStep';
import { StartStep } from '../screens/onboarding/StartStep';
import { WelcomeStep } from '../screens/onboarding/WelcomeStep';
import { RestoreScreen } from '../screens/transfer/RestoreScreen';
import { useNavigationTheme } from './use-navigation-theme';

const Steps = createNativeStackNavigator<{
  Welcome: undefined;
  Profile: undefined;
  Start: undefined;
  Create: undefined;
  Join: undefined;
  Restore: undefined;
}>();

export function OnboardingNavigator({ hasCircle }: { hasCircle: boolean }): ReactNode {
  const theme = useNavigationTheme();
  if (hasCircle) return <PermissionSteps />;

  return (
    <NavigationContainer theme={theme}>
      <Steps.Navigator screenOptions={{ headerShown: false }}>
        <Steps.Screen name="Welcome">
          {({ navigation }) => (
            <WelcomeStep
              onNext={() => navigation.navigate('Profile')}
              onRestore={() => navigation.navigate('Restore')}
            />
          )}
        </Steps.Screen>
        <Steps.Screen name="Profile">
          {({ navigation }) => (
            <ProfileStep onBack={navigation.goBack} onNext={() => navigation.navigate('Start')} />
          )}
        </Steps.Screen>
        <Steps.Screen name="Start">
          {({ navigation }) => (
            <StartStep
              onBack={navigation.goBack}
              onCreate={() => navigation.navigate('Create')}
              onJoin={() => navigation.navigate('Join')}
              onRestore={() => navigation.navigate('Restore')}
            />
          )}
        </Steps.Screen>
        <Steps.Screen name="Create">
          {({ navigation }) => <NewCircleScreen onBack={navigation.goBack} />}
        </Steps.Screen>
        <Steps.Screen name="Join">
          {({ navigation }) => <JoinCircleScreen onBack={navigation.goBack} />}
        </Steps.Screen>
        <Steps.Screen name="Restore">
          {({ navigation }) => <RestoreScreen onBack={navigation.goBack} />}
        </Steps.Screen>
      </Steps.Navigator>
    </NavigationContainer>
  );
}
