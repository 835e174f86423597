import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/use-announcement';
import type { Delivery } from '../../safety/alert';
import { DELIVERY_WORDS } from '../../safety/alert-words';
import { usePalette } from '../../theme/palette-context';
import { RADIUS, SPACE } from '../../theme/tokens';

const GLYPHS: Record<Delivery, Glyph> = {
  sent: CircleCheck,
  waiting: CloudOff,
  failed: TriangleAlert,
};

interface DeliveryStatusProps {
  delivery: Delivery;
  detail?: string;
  children?: ReactNode;
}

export function DeliveryStatus({ delivery, detail, children }: DeliveryStatusProps): ReactNode {
  const backgroundColor = usePalette().panel;
  useAnnouncement([DELIVERY_WORDS[delivery], detail].filter(Boolean).join('. '));
  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <View style={styles.head}>
        <Icon glyph={GLYPHS[delivery]} />
        <View style={styles.lines}>
          <Text variant="barTitle">{DELIVERY_WORDS[delivery]}</Text>
          {detail !== undefined && (
            <Text variant="detail" tone="secondary">
              {detail}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.avatar },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  lines: { flex: 1 },
});
