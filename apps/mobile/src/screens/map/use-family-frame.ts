import type { LatLon } from '@homeport/shared';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';

/** Fits everyone on each look at the map, when a pin comes or goes, and on request. */
export function useFamilyFrame(): { frame: LatLon[]; fitEveryone(): void } {
  const { positions, events } = useApp();
  const circleId = useCircle().id;
  const pinCount = useStore(positions.storeOf(circleId), () => positions.everyone(circleId).length);
  const [frame, setFrame] = useState<LatLon[]>([]);
  const fitEveryone = useCallback(
    () => setFrame(positions.everyone(circleId)),
    [positions, circleId],
  );
  useFocusEffect(fitEveryone);
  useEffect(() => events.on('opened', fitEveryone), [events, fitEveryone]);

  if (frame.length !== pinCount) fitEveryone();
  return { frame, fitEveryone };
}
