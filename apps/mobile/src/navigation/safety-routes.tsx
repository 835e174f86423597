import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../hooks/use-app';
import { useCircle } from '../hooks/use-circle';
import { AlertScreen } from '../screens/safety/AlertScreen';
import { SafetyScreen } from '../screens/safety/SafetyScreen';
import { SosScreen } from '../screens/safety/SosScreen';
import { Stack, type RouteProps } from './routes';
import { useStackNavigation } from './use-navigation';

export function SafetyRoute(): ReactNode {
  const { navigate } = useStackNavigation();
  const { sos } = useApp().safety;
  const { myId } = useCircle();

  function startSos(): void {
    sos.startCountdown();
    navigate('Sos');
  }

  return (
    <SafetyScreen
      onSosHeld={startSos}
      onHelpNear={() => navigate('HelpNear', { id: myId })}
      onCheckIn={() => navigate('CheckIn')}
      onPickMeUp={() => navigate('PickMeUp')}
      onChooseDestination={(kind) => navigate('ChooseDestination', { kind })}
    />
  );
}

function SosRoute({ navigation }: RouteProps<'Sos'>): ReactNode {
  const { sos } = useApp().safety;
  // Going back cancels a countdown, which would otherwise run on out of sight.
  usePreventRemove(useStore(sos.store).countdown !== undefined, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') sos.cancel();
  });
  return <SosScreen onClose={navigation.goBack} />;
}

function AlertRoute({ navigation, route }: RouteProps<'Alert'>): ReactNode {
  return (
    <AlertScreen
      alertId={route.params.id}
      onBack={navigation.goBack}
      onHelpNear={(id) => navigation.navigate('HelpNear', { id })}
    />
  );
}

export const safetyRoutes: ReactNode = (
  <>
    <Stack.Screen name="Sos" component={SosRoute} />
    <Stack.Screen name="Alert" component={AlertRoute} />
  </>
);
