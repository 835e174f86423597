import type { ReactNode } from 'react';
import { SpotTag } from '../../components/map/SpotTag';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useLabel } from '../../hooks/use-label';
import { usePlaces } from '../../hooks/use-places';
import type { DayStop } from '../../places/day';
import { nearestAround } from '../../places/place';
import { stopTimesLine } from '../../places/place-words';
import { formatDuration } from '../../words/format';

interface StopRowProps {
  stop: DayStop;
  number: number;
  isToday: boolean;
}

export function StopRow({ stop, number, isToday }: StopRowProps): ReactNode {
  const place = nearestAround(usePlaces(), stop);
  const address = useLabel(place ? undefined : stop);
  return (
    <Row
      leading={<SpotTag sign={`${number}`} />}
      title={place?.name ?? address ?? `Stop ${number}`}
      detail={stopTimesLine(stop, isToday)}
      trailing={
        <Text variant="detail" tone="secondary">
          {formatDuration(stop.endTs - stop.startTs)}
        </Text>
      }
    />
  );
}
