import type { LatLon } from '@homeport/shared';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';

/** Fits everyone when a pin comes or goes, and on request. A pin that only moves leaves it be. */
export function useFamilyFrame(): { frame: LatLon[]; fitEveryone(): void } {
  const { positions } = useApp();
  const circleId = useCircle().id;
  const pinCount = useStore(positions.storeOf(circleId), () => positions.everyone(circleId).length);
  const [frame, setFrame] = useState<LatLon[]>([]);
  const fitEveryone = (): void => setFrame(positions.everyone(circleId));

  if (frame.length !== pinCount) fitEveryone();
  return { frame, fitEveryone };
}
