import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../theme/palette-context';
import { SCRIM } from '../theme/palettes';
import { RADIUS, SPACE } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useIsInFront } from './use-is-in-front';

interface SheetProps {
  title: string;
  lead?: string;
  onClose(): void;
  /** Rows, or an `Inset`. */
  children?: ReactNode;
  footer?: ReactNode;
  /**
   * Keeps it open under the lock. While a system picker is over a sheet, iOS would close the picker
   * instead, and leave a sheet that no tap can close.
   */
  isUnderPicker?: boolean;
}

/** A panel over the screen, open for as long as it is rendered. Show one at a time: iOS needs that. */
export function Sheet(props: SheetProps): ReactNode {
  const { title, lead, onClose, children, footer, isUnderPicker } = props;
  const backgroundColor = usePalette().panel;
  const { top, bottom } = useSafeAreaInsets();
  if (!useIsInFront() && !isUnderPicker) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onMoveShouldSetResponder={keepFromParents}
        style={[styles.scrim, { paddingTop: top }]}
      >
        <Pressable aria-hidden style={styles.outside} onPress={onClose} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, { backgroundColor, paddingBottom: bottom + SPACE.lg }]}
        >
          <View style={styles.head}>
            <Text role="heading" variant="sheetTitle" style={styles.title}>
              {title}
            </Text>
            <IconButton glyph={X} label="Close" tone="secondary" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled">
            {lead !== undefined && (
              <Text tone="secondary" style={styles.lead}>
                {lead}
              </Text>
            )}
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A touch in a modal also reaches the views that rendered it, which could take it for a drag. */
function keepFromParents(event: GestureResponderEvent): boolean {
  event.stopPropagation();
  return false;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM },
  outside: { flex: 1, minHeight: SPACE.xxl },
  panel: {
    flexShrink: 1,
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.md,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.lg },
  title: { flex: 1 },
  lead: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
});
