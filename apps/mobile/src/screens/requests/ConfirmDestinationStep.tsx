import type { LatLon } from '@homeport/shared';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { CircleMap } from '../../components/map/CircleMap';
import { Pin } from '../../components/map/Pin';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { useCircle, useMembers } from '../../hooks/use-circle';
import { useLabel } from '../../hooks/use-label';
import { usePosition } from '../../hooks/use-position';
import type { Spot } from '../../requests/request-records';
import { KIND_NAMES, spotName } from '../../requests/request-words';
import { PermissionBanner } from '../map/PermissionBanner';
import { SharingBanners } from '../map/SharingBanners';
import { SpotPin } from './SpotPin';

const CONSEQUENCES = {
  onmyway: 'Your circle sees you live, with an estimate of when you will arrive.',
  walk: 'Your circle sees you live until you arrive, and is alerted if your phone goes silent for 5 minutes.',
};

interface ConfirmDestinationStepProps {
  kind: 'onmyway' | 'walk';
  chosen?: Spot;
  onBack(): void;
  onStarted(requestId: string): void;
}

/** Has Android's back button and iOS's swipe go back one step, and not out of the screen. */
function useSystemBack(onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'GO_BACK' || action.type === 'POP' ? onBack() : navigation.dispatch(action),
  );
}

/** Shows the destination on a map, where a tap sets or moves it. */
export function ConfirmDestinationStep(props: ConfirmDestinationStepProps): ReactNode {
  const { kind, chosen, onBack, onStarted } = props;
  const { requests, positions } = useApp();
  const circle = useCircle();
  const me = useMembers().find(({ isMe }) => isMe);
  const here = usePosition(circle.myId);
  const [frame] = useState(() =>
    chosen ? [chosen, here ?? chosen] : positions.everyone(circle.id),
  );
  const [tapped, setTapped] = useState<LatLon>();
  const label = useLabel(tapped);
  const spot = tapped ? { ...tapped, name: label } : chosen;
  const start = useAction(() => spot && onStarted(requests.headTo(circle.id, kind, spot)));
  useSystemBack(onBack);

  return (
    <Screen
      isFixed
      title={KIND_NAMES[kind]}
      status={circle.name}
      onBack={onBack}
      footer={
        <>
          <ErrorText message={start.error} />
          <Button label="Start" isDisabled={!spot} onPress={start.run} />
        </>
      }
    >
      <SharingBanners />
      <PermissionBanner />
      <CircleMap frame={frame} onPress={setTapped}>
        {me && <Pin members={[me]} />}
        {spot && <SpotPin spot={spot} />}
      </CircleMap>
      <ScrollView style={styles.underMap}>
        <Row
          glyph={Flag}
          title={spot ? spotName(spot) : "Tap where you're going"}
          detail={CONSEQUENCES[kind]}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ underMap: { flexGrow: 0, maxHeight: '40%' } });
