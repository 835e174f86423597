import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../theme/palette-context';
import { SPACE } from '../theme/tokens';
import { Page } from './Page';
import { TopBar, type TopBarProps } from './TopBar';

interface ScreenProps extends TopBarProps {
  children: ReactNode;
  /** Buttons, stacked at the bottom. */
  footer?: ReactNode;
  /** For content that fills the screen and scrolls by itself, such as a map or a long list. */
  isFixed?: boolean;
  /** Stops scrolling, for as long as a finger has to stay on something. */
  isHeldStill?: boolean;
}

/** A working screen: a top bar, content with no gutters of its own, and buttons. */
export function Screen({ children, footer, isFixed, isHeldStill, ...bar }: ScreenProps): ReactNode {
  const borderColor = usePalette().divider;
  const { bottom } = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <Page>
      <TopBar {...bar} />
      <View style={[styles.fill, { paddingBottom: isAboveTabs ? 0 : bottom }]}>
        {isFixed ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            scrollEnabled={!isHeldStill}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={[styles.footer, { borderColor }]}>{footer}</View>}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: SPACE.xxl },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
  },
});
