import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaletteContext } from '../theme/palette-context';
import { CEREMONY, EMERGENCY } from '../theme/palettes';
import { MIN_HEIGHT, SPACE } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Page } from './Page';
import { Text } from './Text';
import { useIsInFront } from './use-is-in-front';

interface CeremonyScreenProps {
  title: string;
  lead?: string;
  onBack?(): void;
  children?: ReactNode;
  /** Buttons, stacked at the bottom with the main one last. */
  footer?: ReactNode;
  /** Fills the page with the alarm colour. Only for SOS and crash. */
  isEmergency?: boolean;
}

/** A page for one big moment, the same in light and dark. */
export function CeremonyScreen(props: CeremonyScreenProps): ReactNode {
  const { title, lead, onBack, children, footer, isEmergency } = props;
  const { top, bottom } = useSafeAreaInsets();
  const isInFront = useIsInFront();

  return (
    <PaletteContext value={isEmergency ? EMERGENCY : CEREMONY}>
      <Page>
        {isInFront && <StatusBar barStyle="light-content" />}
        <View style={[styles.bar, { marginTop: top }]}>
          {onBack && <IconButton glyph={ChevronLeft} label="Back" onPress={onBack} />}
        </View>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          <Text role="heading" variant="headline">
            {title}
          </Text>
          {lead !== undefined && <Text tone="secondary">{lead}</Text>}
          <View style={styles.body}>{children}</View>
        </ScrollView>
        <View style={[styles.footer, { paddingBottom: bottom + SPACE.lg }]}>{footer}</View>
      </Page>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  bar: { height: MIN_HEIGHT.touch, paddingHorizontal: SPACE.xs },
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.xxl },
  body: { flexGrow: 1, gap: SPACE.xl, paddingVertical: SPACE.md },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.xxl, paddingTop: SPACE.sm },
});
