import { useStore } from 'zustand';
import type { Position } from '../location/point';
import { useApp } from './use-app';
import { useCircle } from './use-circle';

/** A member's pin. Only that member's points redraw the caller. */
export function usePosition(memberId: string): Position | undefined {
  const { positions, consent } = useApp();
  const circleId = useCircle().id;
  useStore(consent.store);
  return useStore(positions.storeOf(circleId), () => positions.latest(circleId, memberId));
}
