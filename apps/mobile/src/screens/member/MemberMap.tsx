import type { ReactNode } from 'react';
import type { Member } from '../../circles/circle';
import { Pin } from '../../components/map/Pin';
import { usePosition } from '../../hooks/use-position';
import { DayMap } from './DayMap';
import { useDay } from './use-day';

/** Where a member is, and the way that they came today. */
export function MemberMap({ member }: { member: Member }): ReactNode {
  const position = usePosition(member.id);
  const { stops, paths } = useDay(member.id);
  if (!position) return null;
  // The pin marks the stop that is still going on.
  const ended = stops.filter(({ goesOn }) => !goesOn);
  return (
    <DayMap day={{ stops: ended, paths }} alsoShow={[position]}>
      <Pin members={[member]} />
    </DayMap>
  );
}
