import type { ReactNode } from 'react';
import { PlaceEditorScreen } from '../screens/places/PlaceEditorScreen';
import { PlacesScreen } from '../screens/places/PlacesScreen';
import { Stack, type RouteProps } from './routes';
import { useStackNavigation } from './use-navigation';

export function PlacesRoute(): ReactNode {
  const { navigate } = useStackNavigation();
  return (
    <PlacesScreen
      onAdd={(name) => navigate('PlaceEditor', { name })}
      onEdit={(id) => navigate('PlaceEditor', { id })}
      onSubscribe={() => navigate('Subscription')}
    />
  );
}

function PlaceEditorRoute({ navigation, route }: RouteProps<'PlaceEditor'>): ReactNode {
  return (
    <PlaceEditorScreen
      placeId={route.params.id}
      name={route.params.name}
      onBack={navigation.goBack}
      onSubscribe={() => navigation.navigate('Subscription')}
    />
  );
}

export const placesRoutes: ReactNode = (
  <Stack.Screen name="PlaceEditor" component={PlaceEditorRoute} />
);
