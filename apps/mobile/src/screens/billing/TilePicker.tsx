import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { usePalette } from '../../theme/palette-context';
import { MIN_HEIGHT, RADIUS, SPACE } from '../../theme/tokens';

const MIN_TILE_WIDTH = 58;

interface TilePickerProps<Choice extends string> {
  label: string;
  choices: Choice[];
  names: Record<Choice, string>;
  value: Choice;
  onChange(choice: Choice): void;
  draw(choice: Choice): ReactNode;
}

/** Named pictures to choose one of. With large text they wrap. */
export function TilePicker<Choice extends string>(props: TilePickerProps<Choice>): ReactNode {
  const { label, choices, names, value, onChange, draw } = props;
  const { text, divider } = usePalette();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <View role="radiogroup" aria-label={label} style={styles.tiles}>
        {choices.map((choice) => (
          <Pressable
            key={choice}
            role="radio"
            aria-checked={choice === value}
            onPress={() => onChange(choice)}
            style={({ pressed }) => [styles.tile, { flexBasis }, pressed && styles.pressed]}
          >
            <View style={[styles.ring, choice === value && { borderColor: text }]}>
              <View style={[styles.picture, { borderColor: divider }]}>{draw(choice)}</View>
            </View>
            <Text variant={choice === value ? 'detailStrong' : 'detail'} isCentred>
              {names[choice]}
            </Text>
          </Pressable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm, paddingHorizontal: SPACE.md },
  tile: { flexGrow: 1 },
  pressed: { opacity: 0.7 },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.sheet, borderColor: 'transparent' },
  picture: {
    height: MIN_HEIGHT.button,
    borderRadius: RADIUS.avatar,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
