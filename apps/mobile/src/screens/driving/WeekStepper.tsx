import { historyStartTs } from '@homeport/shared';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { weekOf } from '../../driving/weekly-report';
import { useCircle } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { usePalette } from '../../theme/palette-context';
import { MIN_HEIGHT, SPACE } from '../../theme/tokens';
import { formatDate } from './trip-words';

const RECENT_WEEKS = ['This week', 'Last week'];

interface WeekStepperProps {
  weeksAgo: number;
  onChange(weeksAgo: number): void;
}

export function WeekStepper({ weeksAgo, onChange }: WeekStepperProps): ReactNode {
  const borderColor = usePalette().divider;
  const now = useNow();
  const { fromTs, toTs } = weekOf(now, weeksAgo);
  const hasEarlier = fromTs > historyStartTs(useCircle().subscription, now);

  return (
    <View style={[styles.stepper, { borderColor }]}>
      <View style={styles.slot}>
        {hasEarlier && (
          <IconButton
            glyph={ChevronLeft}
            label="Earlier week"
            onPress={() => onChange(weeksAgo + 1)}
          />
        )}
      </View>
      <Text role="heading" aria-live="polite" variant="strong" isCentred style={styles.week}>
        {RECENT_WEEKS[weeksAgo] ?? `${formatDate(fromTs)} – ${formatDate(toTs - 1)}`}
      </Text>
      <View style={styles.slot}>
        {weeksAgo > 0 && (
          <IconButton
            glyph={ChevronRight}
            label="Later week"
            onPress={() => onChange(weeksAgo - 1)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 1,
  },
  slot: { width: MIN_HEIGHT.touch },
  week: { flex: 1 },
});
