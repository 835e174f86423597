import { useStore } from 'zustand';
import type { Member } from '../circles/circle';
import { whereaboutsLine } from '../location/whereabouts';
import { useApp } from './use-app';
import { useCircle } from './use-circle';
import { useLabel } from './use-label';
import { useNow } from './use-now';
import { usePosition } from './use-position';
import { useSharingState } from './use-sharing-state';
import { useStay } from './use-stay';

export function useWhereabouts(member: Member): string {
  const statuses = useApp().statuses.storeOf(useCircle().id);
  const position = usePosition(member.id);
  const stay = useStay(member.id);
  const isStoppedElsewhere = !stay && position?.stillSinceTs !== undefined;
  return whereaboutsLine({
    ...useSharingState(member),
    locationAccess: useStore(statuses, (byMember) => byMember[member.id]),
    position,
    stay,
    address: useLabel(isStoppedElsewhere ? position : undefined),
    now: useNow(),
  });
}
