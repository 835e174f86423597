import { useState, type ReactNode } from 'react';
import type { Member } from '../../circles/circle';
import { Row } from '../../components/Row';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { useSharingState } from '../../hooks/use-sharing-state';
import { DayMap } from './DayMap';
import { DayPicker } from './DayPicker';
import { StopRow } from './StopRow';
import { useDay } from './use-day';

interface MemberTimelineProps {
  member: Member;
  onSubscribe(): void;
}

/** One day's stops. Today's path is on the map at the top, and an earlier day brings its own. */
export function MemberTimeline({ member, onSubscribe }: MemberTimelineProps): ReactNode {
  const days = useApp().timeline.days(useCircle().id);
  const [todayTs = 0] = days;
  const [picked, setPicked] = useState<number>();
  const dayTs = days.find((ts) => ts === picked) ?? todayTs;
  const isToday = dayTs === todayTs;
  const day = useDay(member.id, dayTs);

  if (useSharingState(member).state === 'paused') {
    return <Row title="Stops are hidden" detail="They show again when sharing resumes." />;
  }
  return (
    <>
      <DayPicker days={days} chosen={dayTs} onChoose={setPicked} onSubscribe={onSubscribe} />
      {!isToday && day.stops.length + day.paths.length > 0 && <DayMap day={day} />}
      {day.stops.map((stop, index) => (
        <StopRow key={`${dayTs}/${index}`} stop={stop} number={index + 1} />
      ))}
      {day.stops.length === 0 && (
        <Row
          title={isToday ? 'No stops yet today' : 'No stops on this day'}
          detail="A stop is 5 minutes or more in one spot."
        />
      )}
    </>
  );
}
