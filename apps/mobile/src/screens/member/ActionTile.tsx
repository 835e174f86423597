import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type Glyph } from '../../components/Icon';
import { Text } from '../../components/Text';
import { usePalette } from '../../theme/palette-context';
import { MIN_HEIGHT, RADIUS, SPACE } from '../../theme/tokens';

const MIN_WIDTH = 60;

interface ActionTileProps {
  glyph: Glyph;
  label: string;
  onPress(): unknown;
}

/** One of a row of buttons that wraps with large text. */
export function ActionTile({ glyph, label, onPress }: ActionTileProps): ReactNode {
  const { panel, divider } = usePalette();
  const flexBasis = MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.tile, { flexBasis }, pressed && styles.pressed]}
    >
      <View style={[styles.face, { backgroundColor: panel, borderColor: divider }]}>
        <Icon glyph={glyph} tone="action" />
      </View>
      <Text variant="tag" isCentred>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACE.xs },
  pressed: { opacity: 0.6 },
  face: {
    height: MIN_HEIGHT.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.avatar,
  },
});
