import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TALLEST_BAR } from '../../chat/waveform';
import type { Tone } from '../../components/Text';
import { usePalette } from '../../theme/palette-context';
import { RADIUS, SPACE } from '../../theme/tokens';

const BAR_WIDTH = 3;
const HEIGHT = SPACE.xxl;

interface WaveformProps {
  bars: number[];
  tone: Tone;
  /** How much has been played, from 0 to 1. The rest is faded. */
  progress?: number;
}

export function Waveform({ bars, tone, progress = 1 }: WaveformProps): ReactNode {
  const backgroundColor = usePalette()[tone];
  return (
    <View aria-hidden style={styles.waveform}>
      {bars.map((bar, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor, height: Math.max(BAR_WIDTH, (HEIGHT * bar) / TALLEST_BAR) },
            index >= progress * bars.length && styles.faded,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    flex: 1,
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1,
  },
  bar: { width: BAR_WIDTH, flexShrink: 1, borderRadius: RADIUS.badge },
  faded: { opacity: 0.4 },
});
