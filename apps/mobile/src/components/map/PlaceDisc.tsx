import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViews } from '../../hooks/use-app';
import { usePlaces } from '../../hooks/use-places';
import type { Place } from '../../places/place';
import { usePalette } from '../../theme/palette-context';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Text } from '../Text';

const SIZE = { width: 112, height: 32 };
const DOT = SPACE.sm;
const ANCHOR = { x: SIZE.width / 2, y: DOT / 2 };

interface PlaceDiscProps {
  place: Pick<Place, 'name' | 'lat' | 'lon' | 'radiusM'>;
}

/** The name hangs below the centre, because the pin of whoever is there stands above it. */
export function PlaceDisc({ place }: PlaceDiscProps): ReactNode {
  const { Disc, Marker } = useViews().map;
  const backgroundColor = usePalette().action;
  const label = `${place.name} on the map`;
  return (
    <>
      <Disc centre={place} radiusM={place.radiusM} color={backgroundColor} />
      <Marker
        at={place}
        {...SIZE}
        anchor={ANCHOR}
        label={label}
        drawingKey={label + backgroundColor}
      >
        <View style={[styles.dot, { backgroundColor }]} />
        {place.name !== '' && (
          <View style={[styles.name, { backgroundColor }]}>
            <Text variant="tag" tone="onAction" allowFontScaling={false} numberOfLines={1}>
              {place.name}
            </Text>
          </View>
        )}
      </Marker>
    </>
  );
}

export function PlaceDiscs(): ReactNode {
  return usePlaces().map((place) => <PlaceDisc key={place.id} place={place} />);
}

const styles = StyleSheet.create({
  dot: { alignSelf: 'center', width: DOT, height: DOT, borderRadius: DOT / 2 },
  name: {
    alignSelf: 'center',
    maxWidth: SIZE.width,
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.badge,
  },
});
