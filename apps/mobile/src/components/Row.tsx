import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { usePalette } from '../theme/palette-context';
import { MIN_HEIGHT, SPACE } from '../theme/tokens';
import { Icon, type Glyph } from './Icon';
import { Text, type Tone } from './Text';

export interface RowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  detail?: string;
  tone?: Tone;
  glyph?: Glyph;
  leading?: ReactNode;
  /** A row that can be pressed has a chevron, unless this is given. */
  trailing?: ReactNode;
  onPress?(): unknown;
}

export function Row(props: RowProps): ReactNode {
  const { title, detail, tone, glyph, leading, trailing, onPress, ...accessibility } = props;
  const palette = usePalette();
  const frame = [styles.row, { borderColor: palette.divider }];

  const content = (
    <>
      {glyph && <Icon glyph={glyph} tone={tone ?? 'secondary'} />}
      {leading}
      <View style={styles.lines}>
        <Text variant="strong" tone={tone} numberOfLines={3}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={frame}>{content}</View>;
  return (
    <Pressable
      role="button"
      {...accessibility}
      onPress={() => onPress()}
      style={({ pressed }) => [frame, pressed && { backgroundColor: palette.panelPressed }]}
    >
      {content}
      {trailing === undefined && <Icon glyph={ChevronRight} size="medium" tone="secondary" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_HEIGHT.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
  },
  lines: { flex: 1 },
});
