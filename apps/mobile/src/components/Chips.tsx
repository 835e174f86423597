import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/palette-context';
import { MAX_TEXT_SCALE, MIN_HEIGHT, RADIUS, SPACE } from '../theme/tokens';
import { Text } from './Text';

interface ChipsProps<Value> {
  /** For screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  chosen: Value[];
  onPress(value: Value): void;
  /** How many share a line. By default, as many as fit. */
  columns?: number;
  role?: 'radio' | 'checkbox';
}

/** A few short choices side by side. */
export function Chips<Value>(props: ChipsProps<Value>): ReactNode {
  const { label, options, chosen, onPress, columns, role = 'radio' } = props;
  const palette = usePalette();
  const filled = { backgroundColor: palette.action, borderColor: palette.action };

  return (
    <View role="group" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isChosen = chosen.includes(option.value);
        return (
          <View
            key={String(option.value)}
            style={[styles.cell, columns ? { width: `${99.9 / columns}%` } : styles.fitted]}
          >
            <Pressable
              role={role}
              aria-checked={isChosen}
              onPress={() => onPress(option.value)}
              style={({ pressed }) => [
                styles.chip,
                { borderColor: palette.outline },
                pressed && { backgroundColor: palette.panelPressed },
                isChosen && filled,
              ]}
            >
              <Text
                variant="detailStrong"
                tone={isChosen ? 'onAction' : 'text'}
                isCentred
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_TEXT_SCALE.bar}
              >
                {option.label}
              </Text>
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { padding: 2 },
  fitted: { flexGrow: 1, minWidth: MIN_HEIGHT.button },
  chip: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT.touch,
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
