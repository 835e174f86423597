import { distanceM } from '@homeport/shared';
import MapGlyph from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AddressSearch } from '../../components/AddressSearch';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { usePosition } from '../../hooks/use-position';
import type { Spot } from '../../requests/request-records';
import { KIND_NAMES } from '../../requests/request-words';
import { formatDistance } from '../../words/format';
import { ConfirmDestinationStep } from './ConfirmDestinationStep';

interface ChooseDestinationScreenProps {
  kind: 'onmyway' | 'walk';
  onBack(): void;
  onStarted(requestId: string): void;
}

export function ChooseDestinationScreen(props: ChooseDestinationScreenProps): ReactNode {
  const { kind, onBack, onStarted } = props;
  const circle = useCircle();
  const { places } = useStore(useApp().places.storeOf(circle.id));
  const here = usePosition(circle.myId);
  // With no spot, the choice is to point at the map.
  const [choice, setChoice] = useState<{ spot?: Spot }>();

  if (choice) {
    return (
      <ConfirmDestinationStep
        kind={kind}
        chosen={choice.spot}
        onBack={() => setChoice(undefined)}
        onStarted={onStarted}
      />
    );
  }

  return (
    <Screen title="Where to?" status={KIND_NAMES[kind]} onBack={onBack}>
      <AddressSearch near={here} onChoose={(spot) => setChoice({ spot })} />
      <Row glyph={MapGlyph} title="Choose on the map" onPress={() => setChoice({})} />
      {places.length > 0 && <SectionLabel>Places</SectionLabel>}
      {places.map((place) => (
        <Row
          key={place.id}
          glyph={MapPin}
          title={place.name}
          detail={here && `${formatDistance(distanceM(here, place))} away`}
          onPress={() => setChoice({ spot: place })}
        />
      ))}
    </Screen>
  );
}
