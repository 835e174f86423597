import { useEffect, useRef, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { shortestTurnDeg } from '../../requests/headings';
import { usePalette } from '../../theme/palette-context';
import { DURATION_MS } from '../../theme/tokens';

const SIDE = 168;
// Readings come faster than a turn ends, and a turn that began slowly would never get going.
const TURN = { duration: DURATION_MS.entrance, easing: Easing.out(Easing.quad) };

/** Points `angleDeg` clockwise from the top of the screen, and gets there the short way round. */
export function Arrow({ angleDeg }: { angleDeg: number }): ReactNode {
  const { action } = usePalette();
  const goalDeg = useRef(angleDeg);
  const shownDeg = useSharedValue(angleDeg);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${shownDeg.get()}deg` }] }));

  useEffect(() => {
    goalDeg.current += shortestTurnDeg(goalDeg.current, angleDeg);
    shownDeg.set(withTiming(goalDeg.current, TURN));
  }, [angleDeg, shownDeg]);

  return (
    <Animated.View style={rotation}>
      <Svg width={SIDE} height={SIDE} viewBox="0 0 100 100">
        <Path
          d="M50 90V10M20 40 50 10 80 40"
          fill="none"
          stroke={action}
          strokeWidth={14}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}
