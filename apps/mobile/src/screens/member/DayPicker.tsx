import { TIER_LIMITS } from '@homeport/shared';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useLimits } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { usePalette } from '../../theme/palette-context';
import { MIN_HEIGHT, SPACE } from '../../theme/tokens';
import { formatDay } from '../../words/format';

const PAID_DAYS = TIER_LIMITS.pro.historyDays;

interface DayPickerProps {
  /** Today first. */
  days: number[];
  chosen: number;
  onChoose(dayTs: number): void;
  onSubscribe(): void;
}

export function DayPicker({ days, chosen, onChoose, onSubscribe }: DayPickerProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const now = useNow();
  const hasAllDays = useLimits().historyDays === PAID_DAYS;
  const [later, earlier] = [days[days.indexOf(chosen) - 1], days[days.indexOf(chosen) + 1]];

  function choose(dayTs: number): void {
    setOpen(false);
    onChoose(dayTs);
  }

  function subscribe(): void {
    setOpen(false);
    onSubscribe();
  }

  return (
    <View style={[styles.bar, { borderColor: usePalette().divider }]}>
      <IconButton
        glyph={ChevronLeft}
        label="Day before"
        onPress={() => (earlier ? onChoose(earlier) : setOpen(true))}
      />
      <Button
        label={formatDay(chosen, now)}
        glyph={CalendarDays}
        variant="quiet"
        style={styles.day}
        onPress={() => setOpen(true)}
      />
      <View style={styles.next}>
        {later && (
          <IconButton glyph={ChevronRight} label="Day after" onPress={() => onChoose(later)} />
        )}
      </View>
      {isOpen && (
        <Sheet
          title="Choose a day"
          lead={`This circle keeps the last ${hasAllDays ? `${PAID_DAYS} days` : '24 hours'}.`}
          onClose={() => setOpen(false)}
        >
          {days.map((dayTs) => (
            <ChoiceRow
              key={dayTs}
              title={formatDay(dayTs, now)}
              isChosen={dayTs === chosen}
              onChoose={() => choose(dayTs)}
            />
          ))}
          {!hasAllDays && (
            <Row
              title={`Keep ${PAID_DAYS} days`}
              detail="Comes with the subscription"
              onPress={subscribe}
            />
          )}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs, borderBottomWidth: 1 },
  day: { flex: 1 },
  next: { width: MIN_HEIGHT.touch },
});
