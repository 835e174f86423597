import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/palette-context';
import { MAX_TEXT_SCALE, RADIUS, SPACE } from '../theme/tokens';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** Required, because caution and alarm look alike to some colour-blind people. */
  glyph: Glyph;
  tone: 'caution' | 'alarm' | 'secondary';
}

export function Badge({ label, glyph, tone }: BadgeProps): ReactNode {
  const { cautionWash, alarmWash, panelPressed } = usePalette();
  const washes = { caution: cautionWash, alarm: alarmWash, secondary: panelPressed };
  return (
    <View style={[styles.badge, { backgroundColor: washes[tone] }]}>
      <Icon glyph={glyph} size="small" tone={tone} />
      <Text variant="tag" tone={tone} maxFontSizeMultiplier={MAX_TEXT_SCALE.bar}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.badge,
  },
});
