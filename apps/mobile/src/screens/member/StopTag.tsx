import type { LatLon } from '@homeport/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useViews } from '../../hooks/use-app';
import { usePalette } from '../../theme/palette-context';

const SIDE = 28;
const MIDDLE = { x: SIDE / 2, y: SIDE / 2 };

/** A stop's number, the same on the map and in the timeline. */
export function StopTag({ number }: { number: number }): ReactNode {
  const { action, page } = usePalette();
  return (
    <View aria-hidden style={[styles.tag, { backgroundColor: action, borderColor: page }]}>
      <Text variant="tag" tone="onAction" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

export function StopMarker({ at, number }: { at: LatLon; number: number }): ReactNode {
  const { Marker } = useViews().map;
  const label = `Stop ${number}`;
  const drawingKey = label + usePalette().action;
  return (
    <Marker
      at={at}
      width={SIDE}
      height={SIDE}
      anchor={MIDDLE}
      label={label}
      drawingKey={drawingKey}
    >
      <StopTag number={number} />
    </Marker>
  );
}

const styles = StyleSheet.create({
  tag: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: SIDE / 2,
  },
});
