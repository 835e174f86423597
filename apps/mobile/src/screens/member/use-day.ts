import { MINUTE_MS } from '@homeport/shared';
import { useStore } from 'zustand';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { usePosition } from '../../hooks/use-position';
import type { Day } from '../../places/day';

/** A member's day, by default today. It follows new points, late points and pauses. */
export function useDay(memberId: string, dayTs?: number): Day {
  const { timeline, positions } = useApp();
  const now = useNow(MINUTE_MS);
  usePosition(memberId);
  useStore(positions.history.revisions, (byMember) => byMember[memberId]);
  return timeline.dayOf(useCircle().id, memberId, dayTs ?? now);
}
