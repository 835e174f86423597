import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { billingRoutes } from './billing-routes';
import { circleRoutes } from './circle-routes';
import { drivingRoutes } from './driving-routes';
import { helpRoutes } from './help-routes';
import { placesRoutes } from './places-routes';
import { requestRoutes } from './request-routes';
import { Stack, type Routes } from './routes';
import { safetyRoutes } from './safety-routes';
import { settingsRoutes } from './settings-routes';
import { Tabs } from './Tabs';
import { useAlertAnnouncement } from './use-alert-announcement';
import { useNavigationTheme } from './use-navigation-theme';
import { usePendingDestination } from './use-pending-destination';

const SCREEN_OPTIONS = {
  headerShown: false,
  // iOS 26 goes back on a swipe from anywhere, even one on a slider, a map or the held SOS button.
  fullScreenGestureEnabled: false,
};

export function CircleNavigator(): ReactNode {
  const container = useNavigationContainerRef<Routes>();
  const [isReady, setReady] = useState(false);
  usePendingDestination(container, isReady);
  useAlertAnnouncement();

  return (
    <NavigationContainer
      ref={container}
      theme={useNavigationTheme()}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {circleRoutes}
        {settingsRoutes}
        {placesRoutes}
        {requestRoutes}
        {safetyRoutes}
        {billingRoutes}
        {drivingRoutes}
        {helpRoutes}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
