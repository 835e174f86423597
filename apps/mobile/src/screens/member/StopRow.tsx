import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useLabel } from '../../hooks/use-label';
import { useNow } from '../../hooks/use-now';
import { usePlaces } from '../../hooks/use-places';
import type { DayStop } from '../../places/day';
import { nearestAround } from '../../places/place';
import { stopTimesLine } from '../../places/place-words';
import { MAX_TEXT_SCALE } from '../../theme/tokens';
import { formatDuration } from '../../words/format';
import { StopTag } from './StopTag';

interface StopRowProps {
  stop: DayStop;
  number: number;
}

export function StopRow({ stop, number }: StopRowProps): ReactNode {
  const place = nearestAround(usePlaces(), stop);
  const address = useLabel(place ? undefined : stop);
  return (
    <Row
      leading={<StopTag number={number} />}
      title={place?.name ?? address ?? `Stop ${number}`}
      detail={stopTimesLine(stop, useNow())}
      trailing={
        <Text variant="detail" tone="secondary" maxFontSizeMultiplier={MAX_TEXT_SCALE.bar}>
          {formatDuration(stop.endTs - stop.startTs)}
        </Text>
      }
    />
  );
}
