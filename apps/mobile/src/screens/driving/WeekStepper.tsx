import { historyStartTs } from '@homeport/shared';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '../../components/Icon';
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
      <Text role="heading" aria-live="polite" variant="strong" style={styles.week}>
        {RECENT_WEEKS[weeksAgo] ?? `${formatDate(fromTs)} – ${formatDate(toTs - 1)}`}
      </Text>
      <Step
        glyph={ChevronLeft}
        label="Earlier week"
        isPossible={hasEarlier}
        onPress={() => onChange(weeksAgo + 1)}
      />
      <Step
        glyph={ChevronRight}
        label="Later week"
        isPossible={weeksAgo > 0}
        onPress={() => onChange(weeksAgo - 1)}
      />
    </View>
  );
}

interface StepProps {
  glyph: Glyph;
  label: string;
  isPossible: boolean;
  onPress(): void;
}

function Step({ isPossible, ...button }: StepProps): ReactNode {
  const { divider } = usePalette();
  if (isPossible) return <IconButton {...button} />;
  return (
    <View style={styles.idle}>
      <Icon glyph={button.glyph} color={divider} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    borderBottomWidth: 1,
  },
  week: { flex: 1 },
  idle: { width: MIN_HEIGHT.touch, alignItems: 'center' },
});
