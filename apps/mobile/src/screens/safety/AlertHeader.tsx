import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ALERT_GLYPHS } from '../../components/AlertBadge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useCircle } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import type { Alert } from '../../safety/alert';
import { alertHeadline, alertStory } from '../../safety/alert-words';
import { PaletteContext } from '../../theme/palette-context';
import { EMERGENCY } from '../../theme/palettes';
import { SPACE } from '../../theme/tokens';

export function AlertHeader({ alert }: { alert: Alert }): ReactNode {
  return (
    <PaletteContext value={EMERGENCY}>
      <View style={styles.header}>
        <Icon glyph={ALERT_GLYPHS[alert.kind]} />
        <View style={styles.lines}>
          <Text role="heading" variant="barTitle">
            {alertHeadline(alert, useCircle())}
          </Text>
          <Text variant="detail" tone="secondary">
            {alertStory(alert, useNow())}
          </Text>
        </View>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    backgroundColor: EMERGENCY.page,
  },
  lines: { flex: 1 },
});
