import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, PanResponder, ScrollView, StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/palette-context';
import { DURATION_MS, MIN_HEIGHT, RADIUS, SPACE } from '../../theme/tokens';

export const HANDLE_HEIGHT = MIN_HEIGHT.touch;
const FLICK_MS = 150;
const TAP_WITHIN_POINTS = 8;

type Stop = 'low' | 'resting' | 'full';
const STOPS: Stop[] = ['low', 'resting', 'full'];
const AFTER_TAP: Record<Stop, Stop> = { low: 'resting', resting: 'full', full: 'resting' };

interface DragSheetProps {
  restingHeight: number;
  fullHeight: number;
  /** Buttons on either side of the handle. */
  leading: ReactNode;
  trailing: ReactNode;
  children: ReactNode;
}

/** The panel over the map. Drag or tap its handle to see more of the list or more of the map. */
export function DragSheet(props: DragSheetProps): ReactNode {
  const { restingHeight, fullHeight, leading, trailing, children } = props;
  const palette = usePalette();
  const [height] = useState(() => new Animated.Value(0));
  // An object, so that letting go at the same stop also springs back to it.
  const [target, setTarget] = useState<{ stop: Stop }>({ stop: 'resting' });
  const heights = useMemo(
    () => ({ low: HANDLE_HEIGHT, resting: restingHeight, full: fullHeight }),
    [restingHeight, fullHeight],
  );

  useEffect(() => {
    const toValue = heights[target.stop];
    Animated.timing(height, {
      toValue,
      duration: DURATION_MS.entrance,
      useNativeDriver: false,
    }).start();
  }, [height, heights, target]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onMoveShouldSetPanResponder: (_, { dy }) => isDrag(dy),
        onPanResponderMove: (_, { dy }) =>
          height.setValue(Math.max(heights.low, Math.min(heights.full, heights[target.stop] - dy))),
        onPanResponderEnd(_, { dy, vy }) {
          const thrownTo = heights[target.stop] - dy - vy * FLICK_MS;
          setTarget({ stop: isDrag(dy) ? nearestStop(heights, thrownTo) : AFTER_TAP[target.stop] });
        },
      }),
    [height, heights, target],
  );

  return (
    <Animated.View
      style={[
        styles.sheet,
        { height, backgroundColor: palette.panel, borderColor: palette.divider },
      ]}
    >
      <View {...panHandlers} style={styles.head}>
        <View style={styles.leading}>{leading}</View>
        <View
          accessible
          role="button"
          aria-label={target.stop === 'full' ? 'Show more of the map' : 'Show more of the list'}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={() => setTarget({ stop: AFTER_TAP[target.stop] })}
          style={styles.handle}
        >
          <View style={[styles.grip, { backgroundColor: palette.outline }]} />
        </View>
        <View style={styles.trailing}>{trailing}</View>
      </View>
      <ScrollView>{children}</ScrollView>
    </Animated.View>
  );
}

function isDrag(dy: number): boolean {
  return Math.abs(dy) > TAP_WITHIN_POINTS;
}

function nearestStop(heights: Record<Stop, number>, height: number): Stop {
  const gap = (stop: Stop): number => Math.abs(heights[stop] - height);
  return STOPS.reduce((best, stop) => (gap(stop) < gap(best) ? stop : best));
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    left: -1,
    right: -1,
    bottom: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  head: { flexDirection: 'row' },
  leading: { flex: 1, alignItems: 'flex-start' },
  trailing: { flex: 1, alignItems: 'flex-end' },
  handle: {
    paddingHorizontal: SPACE.lg,
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { width: 36, height: SPACE.xs, borderRadius: RADIUS.badge },
});
