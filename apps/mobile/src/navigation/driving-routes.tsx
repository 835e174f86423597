import type { ReactNode } from 'react';
import { DrivingReportScreen } from '../screens/driving/DrivingReportScreen';
import { TripScreen } from '../screens/driving/TripScreen';
import { Stack, type RouteProps } from './routes';

function DrivingReportRoute({ navigation, route }: RouteProps<'DrivingReport'>): ReactNode {
  const { id } = route.params;
  return (
    <DrivingReportScreen
      memberId={id}
      onBack={navigation.goBack}
      onTrip={(tripId) => navigation.navigate('Trip', { id, tripId })}
      onSubscription={() => navigation.navigate('Subscription')}
    />
  );
}

function TripRoute({ navigation, route }: RouteProps<'Trip'>): ReactNode {
  return <TripScreen tripId={route.params.tripId} onBack={navigation.goBack} />;
}

export const drivingRoutes: ReactNode = (
  <>
    <Stack.Screen name="DrivingReport" component={DrivingReportRoute} />
    <Stack.Screen name="Trip" component={TripRoute} />
  </>
);
