import { useStore } from 'zustand';
import type { TopBarProps } from '../../components/TopBar';
import { useApp } from '../../hooks/use-app';
import { useCircle, useMembers } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { canLocate } from '../../location/access';
import { formatCount } from '../../words/format';

/** The line under the circle's name: who can see you now, or why no one can. */
export function useMapStatus(): Pick<TopBarProps, 'status' | 'statusTone'> {
  const { link, access, consent } = useApp();
  const circle = useCircle();
  const others = useMembers().length - 1;
  const isOffline = useStore(link.store, (state) => state.status === 'offline');
  const { grants } = useStore(access.store);
  useNow();
  const isPaused = useStore(consent.store, () => !consent.mayShare(circle.id));

  if (isOffline) return { status: 'Offline', statusTone: 'caution' };
  if (isPaused) return { status: 'Sharing paused', statusTone: 'caution' };
  if (!canLocate(grants) || !grants.isLocationOn)
    return { status: 'View only', statusTone: 'caution' };
  if (others === 0) return { status: 'Only you so far' };
  return { status: `Sharing with ${formatCount(others, 'person', 'people')}` };
}
