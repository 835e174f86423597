import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Centrepiece } from '../../components/Centrepiece';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { MAX_TEXT_SCALE } from '../../theme/tokens';

/** Takes the map's place while there is no one to centre it on. */
export function NoPins({ bottomInset }: { bottomInset: number }): ReactNode {
  return (
    <View style={[styles.area, { paddingBottom: bottomInset }]}>
      <Centrepiece>
        <Icon glyph={MapPinOff} tone="secondary" />
        <Text
          variant="detail"
          tone="secondary"
          isCentred
          maxFontSizeMultiplier={MAX_TEXT_SCALE.bar}
        >
          No one is on the map right now.
        </Text>
      </Centrepiece>
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
