import Compass from 'lucide-react-native/icons/compass';
import { useEffect, useState, type ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useApp } from '../../hooks/use-app';
import type { FindReading } from '../../requests/find-reading';
import { compassPointOf, sideOf } from '../../requests/headings';
import { formatDistance } from '../../words/format';
import { Arrow } from './Arrow';
import { Dial } from './Dial';

interface PointerProps {
  reading: FindReading;
  /** The reading's bearing, as a compass here shows it. */
  magneticDeg: number;
}

/** The arrow and the distance. Nothing else is drawn again when the phone turns. */
export function Pointer({ reading, magneticDeg }: PointerProps): ReactNode {
  const { compass } = useApp().ports;
  const [headingDeg, setHeadingDeg] = useState<number>();
  useEffect(() => compass.watch(setHeadingDeg), [compass]);

  const angleDeg = headingDeg === undefined ? undefined : magneticDeg - headingDeg;
  const direction =
    angleDeg === undefined ? `To the ${compassPointOf(reading.bearingDeg)}` : sideOf(angleDeg);
  useAnnouncement(direction);

  return (
    <>
      <Dial>
        {angleDeg === undefined ? (
          <>
            <Icon glyph={Compass} size="huge" tone="secondary" />
            <Text tone="secondary" isCentred>
              No compass reading
            </Text>
          </>
        ) : (
          <Arrow angleDeg={angleDeg} />
        )}
      </Dial>
      <Text variant="code">{formatDistance(reading.metres)}</Text>
      <Text variant="barTitle">{direction}</Text>
    </>
  );
}
