import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '../../components/Icon';
import { useViews } from '../../hooks/use-app';
import type { Spot } from '../../requests/request-records';
import { spotName } from '../../requests/request-words';
import { usePalette } from '../../theme/palette-context';

const SIDE = 36;

export function SpotPin({ spot, glyph = Flag }: { spot: Spot; glyph?: Glyph }): ReactNode {
  const { Marker } = useViews().map;
  const { action, panel } = usePalette();
  return (
    <Marker
      at={spot}
      width={SIDE}
      height={SIDE}
      anchor={{ x: SIDE / 2, y: SIDE / 2 }}
      label={`Pin: ${spotName(spot)}`}
      drawingKey={action}
    >
      <View style={[styles.pin, { backgroundColor: action, borderColor: panel }]}>
        <Icon glyph={glyph} size="medium" tone="onAction" />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  pin: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIDE / 2,
    borderWidth: 2,
  },
});
