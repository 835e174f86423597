import type { ReactNode } from 'react';
import type { Member } from '../../circles/circle';
import { MemberPin } from '../../components/map/MemberPin';
import { usePosition } from '../../hooks/use-position';
import { DayMap } from './DayMap';
import { useDay } from './use-day';

/** Where a member is, and the way that they came today. */
export function MemberMap({ member }: { member: Member }): ReactNode {
  const position = usePosition(member.id);
  const today = useDay(member.id);
  if (!position) return null;
  return (
    <DayMap day={today} alsoShow={[position]}>
      <MemberPin member={member} />
    </DayMap>
  );
}
