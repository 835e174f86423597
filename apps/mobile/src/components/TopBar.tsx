import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../theme/palette-context';
import { MAX_TEXT_SCALE, MIN_HEIGHT, RADIUS, SPACE } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text, type Tone } from './Text';

export interface TopBarProps {
  title: string;
  /** The line of capitals under the title. */
  status?: string;
  statusTone?: Tone;
  onBack?(): void;
  /** Makes the title a button that opens a list. */
  titleMenu?: { label: string; onPress(): void };
  trailing?: ReactNode;
}

export function TopBar(props: TopBarProps): ReactNode {
  const { title, status, statusTone = 'secondary', onBack, titleMenu, trailing } = props;
  const palette = usePalette();
  const paddingTop = useSafeAreaInsets().top + SPACE.xs;

  const lines = (
    <>
      <View style={styles.titleLine}>
        <Text
          role="heading"
          variant="barTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE.bar}
          style={styles.title}
        >
          {title}
        </Text>
        {titleMenu && <Icon glyph={ChevronDown} size="medium" tone="action" />}
      </View>
      {status !== undefined && (
        <Text
          variant="capitals"
          tone={statusTone}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE.bar}
        >
          {status}
        </Text>
      )}
    </>
  );

  return (
    <View
      style={[
        styles.bar,
        { paddingTop, backgroundColor: palette.page, borderColor: palette.divider },
      ]}
    >
      {onBack && <IconButton glyph={ChevronLeft} label="Back" onPress={onBack} />}
      {titleMenu ? (
        <Pressable
          role="button"
          aria-label={[title, status, titleMenu.label].filter(Boolean).join('. ')}
          onPress={titleMenu.onPress}
          style={({ pressed }) => [
            styles.lines,
            pressed && { backgroundColor: palette.panelPressed },
          ]}
        >
          {lines}
        </Pressable>
      ) : (
        <View style={[styles.lines, onBack && styles.afterBack]}>{lines}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs, borderBottomWidth: 1 },
  lines: {
    flex: 1,
    minHeight: MIN_HEIGHT.button,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  afterBack: { paddingLeft: 0 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  title: { flexShrink: 1 },
});
