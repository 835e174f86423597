import CarFront from 'lucide-react-native/icons/car-front';
import Footprints from 'lucide-react-native/icons/footprints';
import Hospital from 'lucide-react-native/icons/hospital';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Centrepiece } from '../../components/Centrepiece';
import { Inset } from '../../components/Inset';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { DISCLAIMER } from '../../words/disclaimer';
import { AlertBanners } from './AlertBanners';
import { CrashDetectionRow } from './CrashDetectionRow';
import { EmergencyCallRows } from './EmergencyCallRows';
import { PastAlertRows } from './PastAlertRows';
import { PushStatusRow } from './PushStatusRow';
import { SosButton } from './SosButton';

interface SafetyScreenProps {
  onSosHeld(): void;
  onHelpNear(): void;
  onCheckIn(): void;
  onPickMeUp(): void;
  onChooseDestination(kind: 'onmyway' | 'walk'): void;
}

export function SafetyScreen(props: SafetyScreenProps): ReactNode {
  const { status: pushStatus } = useStore(useApp().safety.pushes.store);
  const [isHolding, setHolding] = useState(false);

  return (
    <Screen title="Safety" status={useCircle().name} isHeldStill={isHolding}>
      <AlertBanners />
      <Inset>
        <Centrepiece>
          <SosButton side={152} onHeld={props.onSosHeld} onHoldChange={setHolding} />
          <Text variant="detail" tone="secondary" isCentred>
            Alerts all your circles, with your location.
          </Text>
        </Centrepiece>
      </Inset>
      <EmergencyCallRows />
      <Row
        glyph={Hospital}
        title="Help near you"
        detail="Hospital, pharmacy, gas and police"
        onPress={props.onHelpNear}
      />

      <SectionLabel>Keep in touch</SectionLabel>
      <RequestRows {...props} />

      <SectionLabel>In the background</SectionLabel>
      <CrashDetectionRow />
      {pushStatus !== 'working' && <PushStatusRow />}

      <PastAlertRows />
      <Inset>
        <Text variant="detail" tone="secondary">
          {DISCLAIMER} Safety features are always free.
        </Text>
      </Inset>
    </Screen>
  );
}

function RequestRows({ onCheckIn, onPickMeUp, onChooseDestination }: SafetyScreenProps): ReactNode {
  return (
    <>
      <Row
        glyph={MapPinCheck}
        title="Check in"
        detail="Tell your circle where you are"
        onPress={onCheckIn}
      />
      <Row glyph={CarFront} title="Pick me up" detail="Ask for a ride" onPress={onPickMeUp} />
      <Row
        glyph={Footprints}
        title="Walk with me"
        detail="Your circle watches until you arrive"
        onPress={() => onChooseDestination('walk')}
      />
      <Row
        glyph={Route}
        title="On my way"
        detail="Share your arrival time"
        onPress={() => onChooseDestination('onmyway')}
      />
    </>
  );
}
