import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import type { ReportDay } from '../../driving/weekly-report';
import { usePalette } from '../../theme/palette-context';
import { MAX_TEXT_SCALE, RADIUS, SPACE } from '../../theme/tokens';
import { formatDate, formatKm } from './trip-words';

const TALLEST_BAR = 72;
const SHORTEST_BAR = 3;

/** The distance driven on each day. */
export function WeekChart({ days }: { days: ReportDay[] }): ReactNode {
  const longestKm = Math.max(...days.map((day) => day.distanceKm));
  return (
    <View style={styles.chart}>
      {days.map((day) => (
        <DayBar key={day.ts} day={day} longestKm={longestKm} />
      ))}
    </View>
  );
}

function DayBar({ day, longestKm }: { day: ReportDay; longestKm: number }): ReactNode {
  const { action, divider } = usePalette();
  const hasDriven = day.distanceKm > 0;
  const distance = hasDriven ? formatKm(day.distanceKm) : 'no drives';
  const bar = hasDriven
    ? { height: (TALLEST_BAR * day.distanceKm) / longestKm, backgroundColor: action }
    : { backgroundColor: divider };

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(day.ts, 'long')}: ${distance}`}
      style={styles.day}
    >
      {hasDriven && (
        <Text variant="tag" isCentred maxFontSizeMultiplier={MAX_TEXT_SCALE.bar}>
          {distance}
        </Text>
      )}
      <View style={[styles.bar, bar]} />
      <Text
        variant="tag"
        tone="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TEXT_SCALE.bar}
      >
        {new Date(day.ts).toLocaleDateString(undefined, { weekday: 'short' })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: SPACE.xs },
  bar: {
    width: '60%',
    minHeight: SHORTEST_BAR,
    borderTopLeftRadius: RADIUS.badge,
    borderTopRightRadius: RADIUS.badge,
  },
});
