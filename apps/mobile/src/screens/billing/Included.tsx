import { TIER_LIMITS } from '@homeport/shared';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Car from 'lucide-react-native/icons/car';
import ImageGlyph from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import PaletteGlyph from 'lucide-react-native/icons/palette';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { usePalette } from '../../theme/palette-context';
import { SPACE } from '../../theme/tokens';

const { free, pro } = TIER_LIMITS;

const PERKS = [
  { glyph: CalendarClock, title: `${pro.historyDays} days of history`, upFrom: free.historyDays },
  { glyph: MapPin, title: `${pro.places} places`, upFrom: free.places },
  { glyph: Users, title: `Up to ${pro.members} people`, upFrom: free.members },
  { glyph: AlarmClock, title: 'Arrive-by alerts' },
  { glyph: Car, title: 'Teen driving reports' },
  { glyph: ImageGlyph, title: 'Photos in chat' },
  { glyph: PaletteGlyph, title: 'Your own color and map style' },
];

export function Included({ isCovered }: { isCovered: boolean }): ReactNode {
  return (
    <View style={[styles.list, { borderColor: usePalette().divider }]}>
      <SectionLabel>What's included</SectionLabel>
      {PERKS.map(({ glyph, title, upFrom }) => (
        <View key={title} accessible style={styles.perk}>
          <Icon glyph={glyph} tone="action" />
          <Text style={styles.title}>{title}</Text>
          {!isCovered && upFrom !== undefined && (
            <Text variant="detail" tone="secondary">
              {`instead of ${upFrom}`}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACE.lg, borderBottomWidth: 1 },
  perk: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
  },
  title: { flex: 1 },
});
