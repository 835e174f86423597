import { CommonActions, StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useIsCovered } from '../components/Cover';
import { useApp } from '../hooks/use-app';
import type { Routes } from './routes';

const TAB_NAMES = ['Map', 'Chat', 'Places', 'Safety', 'Settings'];

/** Follows a tapped notification or link, once there is a navigator and the app is unlocked. */
export function usePendingDestination(
  container: NavigationContainerRef<Routes>,
  isReady: boolean,
): void {
  const { notices, circles } = useApp();
  const { destination } = useStore(notices.pending);
  const isCovered = useIsCovered();

  useEffect(() => {
    if (!destination || !isReady || isCovered) return;
    notices.pending.setState({ destination: undefined });

    const { screen, circleId, id } = destination;
    if (circleId && !circles.find(circleId)) return;
    if (circleId) circles.select(circleId);

    // Whatever was open may be about another circle.
    const isTab = TAB_NAMES.includes(screen);
    container.dispatch(StackActions.popTo('Tabs', isTab ? { screen } : undefined));
    if (!isTab) container.dispatch(CommonActions.navigate(screen, { id }));
  }, [destination, isReady, isCovered, container, notices, circles]);
}
