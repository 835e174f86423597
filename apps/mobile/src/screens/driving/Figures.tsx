import Gauge from 'lucide-react-native/icons/gauge';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Totals } from '../../driving/weekly-report';
import { usePalette } from '../../theme/palette-context';
import { SPACE } from '../../theme/tokens';
import { formatSpeed } from '../../words/format';
import { formatKm } from './trip-words';

interface FiguresProps {
  of: Omit<Totals, 'drives' | 'drivingMs'>;
  /** Goes beside the distance. */
  caption: string;
  children?: ReactNode;
}

/** The figures of one trip or of a week. */
export function Figures({ of, caption, children }: FiguresProps): ReactNode {
  const { distanceKm, maxSpeedMps, hardBrakes, phoneUseMin } = of;
  const borderColor = usePalette().divider;
  return (
    <View style={[styles.block, { borderColor }]}>
      <View accessible style={styles.headline}>
        <Text variant="headline">{formatKm(distanceKm)}</Text>
        <Text tone="secondary">{caption}</Text>
      </View>
      {children}
      <View style={styles.figures}>
        <Figure glyph={Gauge} label="Top speed" value={formatSpeed(maxSpeedMps)} />
        <Figure glyph={OctagonAlert} label="Hard brakes" value={`${hardBrakes}`} />
        <Figure glyph={Smartphone} label="Phone use" value={`${phoneUseMin} min`} />
      </View>
    </View>
  );
}

function Figure(props: { glyph: Glyph; label: string; value: string }): ReactNode {
  const { glyph, label, value } = props;
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <Text variant="sheetTitle">{value}</Text>
      <View style={styles.label}>
        <Icon glyph={glyph} size="small" tone="secondary" />
        <Text variant="detail" tone="secondary">
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.lg, padding: SPACE.lg, borderBottomWidth: 1 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACE.md,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
