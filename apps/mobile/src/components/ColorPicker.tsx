import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { MemberColor } from '../circles/profile';
import { usePalette } from '../theme/palette-context';
import { INK, MEMBER_COLORS } from '../theme/palettes';
import { MIN_HEIGHT, RADIUS, SPACE } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface ColorPickerProps {
  value: MemberColor;
  onChange(color: MemberColor): void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  const chosenEdge = { borderColor: usePalette().text };
  return (
    <View>
      <Text variant="capitals" tone="secondary">
        Your color
      </Text>
      <View role="radiogroup" aria-label="Your color" style={styles.grid}>
        {MemberColor.options.map((color) => (
          <Pressable
            key={color}
            role="radio"
            aria-label={color}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
          >
            <View
              style={[
                styles.swatch,
                { backgroundColor: MEMBER_COLORS[color] },
                color === value && chosenEdge,
              ]}
            >
              {color === value && <Icon glyph={Check} color={INK} />}
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACE.xs,
    marginTop: SPACE.xs,
  },
  cell: { width: '16.6%', padding: SPACE.xs },
  pressed: { opacity: 0.7 },
  swatch: {
    height: MIN_HEIGHT.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.avatar,
    borderWidth: 3,
    borderColor: 'transparent',
  },
});
