import { MINUTE_MS } from '@homeport/shared';
import { useStore } from 'zustand';
import { STANDARD_LOOK, type Look } from '../billing/circle-look';
import { selectedCircle } from '../circles/circle-list';
import { useApp } from './use-app';
import { useNow } from './use-now';

/** The look of the circle on show. It also serves screens that have no circle. */
export function useLook(): Look {
  const { circles, looks } = useApp();
  const circle = useStore(circles.store, selectedCircle);
  useNow(MINUTE_MS);
  return useStore(looks.store, () => (circle ? looks.inUse(circle.id) : STANDARD_LOOK));
}
