import { SECOND_MS } from '@homeport/shared';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useApp } from '../../hooks/use-app';
import { useNow } from '../../hooks/use-now';
import type { Haptic } from '../../ports/haptics';
import { ALARM_FILL, EMERGENCY } from '../../theme/palettes';
import { formatCount } from '../../words/format';

const STROKE = 8;
const REDRAW_MS = 100;
const SPOKEN_AT_SECONDS = [10, 20, 30, 45];
const Arc = Animated.createAnimatedComponent(Circle);

interface CountdownRingProps {
  dueTs: number;
  totalMs: number;
  side: number;
  /** Played every second. */
  haptic: Haptic;
}

function timeLeft(seconds: number): string {
  return `${formatCount(seconds, 'second')} left`;
}

/** Digits in a ring that runs out, on the alarm colour. Reduced motion leaves only the digits. */
export function CountdownRing({ dueTs, totalMs, side, haptic }: CountdownRingProps): ReactNode {
  const { clock, ports } = useApp();
  const seconds = Math.max(1, Math.ceil((dueTs - useNow(REDRAW_MS)) / SECOND_MS));
  const lastSpoken = SPOKEN_AT_SECONDS.find((at) => seconds <= at && at * SECOND_MS < totalMs);
  useAnnouncement(lastSpoken === undefined ? undefined : timeLeft(lastSpoken));

  const circle = { cx: side / 2, cy: side / 2, r: (side - STROKE) / 2, strokeWidth: STROKE };
  const length = 2 * Math.PI * circle.r;
  const spent = useSharedValue(0);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: spent.get() * length }));

  // The arc is set right every second, because animations stop in the background.
  useEffect(() => {
    const leftMs = Math.max(0, dueTs - clock.now());
    spent.set(1 - leftMs / totalMs);
    spent.set(withTiming(1, { duration: leftMs, easing: Easing.linear }));
    ports.haptics.play(haptic);
  }, [seconds, dueTs, totalMs, haptic, spent, clock, ports]);

  return (
    <View
      accessible
      role="timer"
      aria-label={timeLeft(seconds)}
      style={[styles.middle, { width: side, height: side }]}
    >
      <View style={styles.ring}>
        <Svg width={side} height={side} fill="none">
          <Circle {...circle} stroke={EMERGENCY.divider} />
          <Arc {...circle} stroke={ALARM_FILL.text} strokeDasharray={length} animatedProps={arc} />
        </Svg>
      </View>
      <Text variant="countdown" allowFontScaling={false} style={styles.digits}>
        {seconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  digits: { color: ALARM_FILL.text },
});
