import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorText } from '../../components/ErrorText';
import { Inset } from '../../components/Inset';
import { CircleMap } from '../../components/map/CircleMap';
import { Pin } from '../../components/map/Pin';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/use-action';
import { useAnswer } from '../../hooks/use-answer';
import { useApp } from '../../hooks/use-app';
import { useCircle, useMembers } from '../../hooks/use-circle';
import { usePosition } from '../../hooks/use-position';
import { spotName } from '../../requests/request-words';
import { PermissionBanner } from '../map/PermissionBanner';
import { SharingBanners } from '../map/SharingBanners';

export interface SendingProps {
  onBack(): void;
  onSent(requestId: string): void;
}

interface SendSpotScreenProps extends SendingProps {
  title: string;
  /** What will happen, and what the others will see. */
  consequence: string;
  confirmLabel: string;
  send(circleId: string): Promise<string>;
}

/** Any link can open this, so it shows what would be sent and sends nothing by itself. */
export function SendSpotScreen(props: SendSpotScreenProps): ReactNode {
  const { title, consequence, confirmLabel, send, onBack, onSent } = props;
  const circle = useCircle();
  const me = useMembers().find(({ isMe }) => isMe);
  const position = usePosition(circle.myId);
  const frame = useMemo(() => (position ? [position] : []), [position]);
  const confirm = useAction(async () => onSent(await send(circle.id)));

  return (
    <Screen
      title={title}
      status={circle.name}
      onBack={onBack}
      footer={
        <>
          <ErrorText message={confirm.error} />
          <Button label={confirmLabel} isBusy={confirm.isBusy} onPress={confirm.run} />
        </>
      }
    >
      <SharingBanners />
      <PermissionBanner />
      {me && position ? (
        <>
          <View style={styles.map}>
            <CircleMap frame={frame} isStill>
              <Pin members={[me]} />
            </CircleMap>
          </View>
          <OwnSpotRow />
          <Inset>
            <Text tone="secondary">{consequence}</Text>
          </Inset>
        </>
      ) : (
        <EmptyState glyph={MapPinOff} title="You're not on the map" body={consequence} />
      )}
    </Screen>
  );
}

function OwnSpotRow(): ReactNode {
  const { findOwnSpot } = useApp().requests;
  const circleId = useCircle().id;
  const spot = useAnswer(useCallback(() => findOwnSpot(circleId), [findOwnSpot, circleId]));
  return (
    <Row
      glyph={MapPin}
      title={spot.isLoading ? 'Finding you…' : spotName(spot.value)}
      detail="Where you are now"
    />
  );
}

const styles = StyleSheet.create({ map: { flexGrow: 1, minHeight: 200 } });
