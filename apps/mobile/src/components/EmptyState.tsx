import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/palette-context';
import { RADIUS, SPACE } from '../theme/tokens';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  body: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Stands in for a list that is empty, or that could not be loaded. */
export function EmptyState({ glyph, title, body, children }: EmptyStateProps): ReactNode {
  const backgroundColor = usePalette().panelPressed;
  return (
    <View style={styles.state}>
      <View style={[styles.tile, { backgroundColor }]}>
        <Icon glyph={glyph} size="huge" tone="action" />
      </View>
      <Text role="heading" variant="sheetTitle" isCentred>
        {title}
      </Text>
      <Text tone="secondary" isCentred>
        {body}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: SPACE.sm, padding: SPACE.xxl },
  tile: {
    alignSelf: 'center',
    padding: SPACE.lg,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.sheet,
  },
  actions: { gap: SPACE.sm, marginTop: SPACE.lg },
});
