import type { ReactNode } from 'react';
import { AppearanceScreen } from '../screens/settings/AppearanceScreen';
import { MembersScreen } from '../screens/settings/MembersScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SharingStatusScreen } from '../screens/settings/SharingStatusScreen';
import { TransferScreen } from '../screens/transfer/TransferScreen';
import { Stack } from './routes';
import { useStackNavigation } from './use-navigation';

export function SettingsRoute(): ReactNode {
  const { navigate } = useStackNavigation();
  return <SettingsScreen onOpen={(page) => navigate(page)} />;
}

export const settingsRoutes: ReactNode = (
  <>
    <Stack.Screen name="Profile">
      {({ navigation }) => <ProfileScreen onBack={navigation.goBack} />}
    </Stack.Screen>
    <Stack.Screen name="SharingStatus">
      {({ navigation }) => <SharingStatusScreen onBack={navigation.goBack} />}
    </Stack.Screen>
    <Stack.Screen name="Members">
      {({ navigation }) => (
        <MembersScreen onBack={navigation.goBack} onInvite={() => navigation.navigate('Invite')} />
      )}
    </Stack.Screen>
    <Stack.Screen name="Appearance">
      {({ navigation }) => <AppearanceScreen onBack={navigation.goBack} />}
    </Stack.Screen>
    <Stack.Screen name="Privacy">
      {({ navigation }) => <PrivacyScreen onBack={navigation.goBack} />}
    </Stack.Screen>
    <Stack.Screen name="Transfer">
      {({ navigation }) => <TransferScreen onBack={navigation.goBack} />}
    </Stack.Screen>
  </>
);
