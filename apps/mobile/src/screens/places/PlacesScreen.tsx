import { TIER_LIMITS } from '@homeport/shared';
import House from 'lucide-react-native/icons/house';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { CircleMap } from '../../components/map/CircleMap';
import { PlaceDiscs } from '../../components/map/PlaceDisc';
import { edgesOf, useFrame } from '../../components/map/use-frame';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useCircle, useLimits } from '../../hooks/use-circle';
import { usePlaces } from '../../hooks/use-places';
import type { Place } from '../../places/place';
import { UnsentBanner } from '../map/UnsentBanner';
import { PlaceRow } from './PlaceRow';

const PAID_PLACES = TIER_LIMITS.pro.places;

interface PlacesScreenProps {
  onAdd(name?: string): void;
  onEdit(placeId: string): void;
  onSubscribe(): void;
}

export function PlacesScreen({ onAdd, onEdit, onSubscribe }: PlacesScreenProps): ReactNode {
  const places = usePlaces();
  const limit = useLimits().places;
  const bar = { title: 'Places', status: useCircle().name };

  if (places.length === 0) {
    return (
      <Screen {...bar}>
        <UnsentBanner />
        <EmptyState
          glyph={House}
          title="Know when they get there"
          body="Save home, school or work, and your circle hears when someone arrives or leaves."
        >
          <Button label="Add home" onPress={() => onAdd('Home')} />
          <Button label="Add a different place" variant="quiet" onPress={onAdd} />
        </EmptyState>
      </Screen>
    );
  }

  const hasRoom = places.length < limit;
  return (
    <Screen {...bar} footer={hasRoom && <Button label="Add place" glyph={Plus} onPress={onAdd} />}>
      <UnsentBanner />
      <PlacesMap places={places} />
      {places.map((place) => (
        <PlaceRow key={place.id} place={place} onPress={() => onEdit(place.id)} />
      ))}
      {!hasRoom && <LimitRow limit={limit} onSubscribe={onSubscribe} />}
    </Screen>
  );
}

function PlacesMap({ places }: { places: Place[] }): ReactNode {
  return (
    <View style={styles.map}>
      <CircleMap frame={useFrame(places.flatMap(edgesOf))} isStill>
        <PlaceDiscs />
      </CircleMap>
    </View>
  );
}

function LimitRow({ limit, onSubscribe }: { limit: number; onSubscribe(): void }): ReactNode {
  if (limit === PAID_PLACES) {
    return <Row title={`A circle holds ${limit} places`} detail="Remove one to add another." />;
  }
  return (
    <Row
      glyph={MapPinPlus}
      title="Add more places"
      detail={`${limit} places are free. The subscription makes room for ${PAID_PLACES}.`}
      onPress={onSubscribe}
    />
  );
}

const styles = StyleSheet.create({ map: { height: 240 } });
