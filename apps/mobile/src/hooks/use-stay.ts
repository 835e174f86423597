import { useStore } from 'zustand';
import { stayFrom, type Stay } from '../places/stay';
import { useApp } from './use-app';
import { useCircle } from './use-circle';
import { usePlaces } from './use-places';
import { usePosition } from './use-position';

/** The saved place that a member is at. Only that member's points and events redraw the caller. */
export function useStay(memberId: string): Stay | undefined {
  const visits = useApp().visits.storeOf(useCircle().id);
  const arrivals = useStore(visits, (byMember) => byMember[memberId]);
  const places = usePlaces();
  const pin = usePosition(memberId);
  return pin && stayFrom(places, arrivals ?? {}, pin);
}
