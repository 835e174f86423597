import type { ReactNode } from 'react';
import { useCircle } from '../hooks/use-circle';
import { InviteScreen } from '../screens/circles/InviteScreen';
import { JoinCircleScreen } from '../screens/circles/JoinCircleScreen';
import { NewCircleScreen } from '../screens/circles/NewCircleScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { MemberScreen } from '../screens/member/MemberScreen';
import { Stack, type RouteProps } from './routes';
import { useStackNavigation } from './use-navigation';

export function MapRoute(): ReactNode {
  const { navigate } = useStackNavigation();
  return (
    <MapScreen
      key={useCircle().id}
      onMember={(id) => navigate('Member', { id })}
      onInvite={() => navigate('Invite')}
      onNewCircle={() => navigate('NewCircle')}
      onJoinCircle={() => navigate('JoinCircle')}
      onRequest={(id) => navigate('Request', { id })}
      onHeadTo={(kind) => navigate('ChooseDestination', { kind })}
      onPickMeUp={() => navigate('PickMeUp')}
      onSos={() => navigate('Sos')}
    />
  );
}

function MemberRoute({ navigation, route }: RouteProps<'Member'>): ReactNode {
  return (
    <MemberScreen
      memberId={route.params.id}
      onBack={navigation.goBack}
      onEditProfile={() => navigation.navigate('Profile')}
      onDrivingReport={() => navigation.navigate('DrivingReport', route.params)}
      onSubscribe={() => navigation.navigate('Subscription')}
      onFind={() => navigation.navigate('Find', route.params)}
      onHelpNear={() => navigation.navigate('HelpNear', route.params)}
      onRequest={(id) => navigation.navigate('Request', { id })}
    />
  );
}

function InviteRoute({ navigation }: RouteProps<'Invite'>): ReactNode {
  return (
    <InviteScreen
      onDone={navigation.goBack}
      onSubscribe={() => navigation.navigate('Subscription')}
    />
  );
}

function NewCircleRoute({ navigation }: RouteProps<'NewCircle'>): ReactNode {
  return <NewCircleScreen onBack={navigation.goBack} onCreated={navigation.popToTop} />;
}

function JoinCircleRoute({ navigation }: RouteProps<'JoinCircle'>): ReactNode {
  return <JoinCircleScreen onBack={navigation.goBack} onJoined={navigation.popToTop} />;
}

export const circleRoutes: ReactNode = (
  <>
    <Stack.Screen name="Member" component={MemberRoute} />
    <Stack.Screen name="Invite" component={InviteRoute} />
    <Stack.Screen name="NewCircle" component={NewCircleRoute} />
    <Stack.Screen name="JoinCircle" component={JoinCircleRoute} />
  </>
);
