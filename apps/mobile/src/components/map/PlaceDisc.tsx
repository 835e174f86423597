import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViews } from '../../hooks/use-app';
import { usePlaces } from '../../hooks/use-places';
import type { Place } from '../../places/place';
import { usePalette } from '../../theme/palette-context';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Text } from '../Text';

const DOT = SPACE.sm;
const BARE = { width: DOT, height: DOT, anchor: { x: DOT / 2, y: DOT / 2 } };
const NAMED = { width: 112, height: 32, anchor: { x: 56, y: DOT / 2 } };

interface PlaceDiscProps {
  /** Leave the name out where the map takes taps, because a marker swallows them. */
  place: Pick<Place, 'lat' | 'lon' | 'radiusM'> & { name?: string };
}

/** The name hangs below the centre, because the pin of whoever is there stands above it. */
export function PlaceDisc({ place }: PlaceDiscProps): ReactNode {
  const { Disc, Marker } = useViews().map;
  const backgroundColor = usePalette().action;
  const label = `${place.name ?? 'The place'} on the map`;
  return (
    <>
      <Disc centre={place} radiusM={place.radiusM} color={backgroundColor} />
      <Marker
        at={place}
        {...(place.name ? NAMED : BARE)}

        label={label}
        drawingKey={label + backgroundColor}
      >
        <View style={[styles.dot, { backgroundColor }]} />
        {place.name !== undefined && (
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
    maxWidth: NAMED.width,
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.badge,
  },
});
