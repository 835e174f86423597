import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { PaletteContext, usePalette } from '../theme/palette-context';
import { EMERGENCY } from '../theme/palettes';
import { MAX_TEXT_SCALE, MIN_HEIGHT, SPACE } from '../theme/tokens';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface BannerProps {
  glyph: Glyph;
  message: string;
  tone?: 'caution' | 'alarm';
  action?: { label: string; onPress(): unknown };
}

/** A strip under the top bar, for a state that lasts. */
export function Banner({ glyph, message, tone = 'caution', action }: BannerProps): ReactNode {
  const palette = usePalette();
  const isAlarm = tone === 'alarm';
  const backgroundColor = isAlarm ? EMERGENCY.page : palette.cautionWash;
  return (
    <PaletteContext value={isAlarm ? EMERGENCY : palette}>
      <View style={[styles.banner, { backgroundColor, borderColor: palette.divider }]}>
        <Icon glyph={glyph} size="medium" tone={tone} />
        <Text
          variant={isAlarm ? 'strong' : 'detail'}
          tone={tone}
          maxFontSizeMultiplier={MAX_TEXT_SCALE.control}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <Text
              variant="detailStrong"
              tone={tone}
              maxFontSizeMultiplier={MAX_TEXT_SCALE.control}
              style={styles.link}
            >
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_HEIGHT.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderBottomWidth: 1,
  },
  message: { flex: 1, paddingVertical: SPACE.sm },
  action: {
    minHeight: MIN_HEIGHT.touch,
    minWidth: MIN_HEIGHT.touch,
    maxWidth: '30%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  link: { textDecorationLine: 'underline', textAlign: 'right' },
});
