import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../../places/place';
import { usePalette } from '../../theme/palette-context';
import { MIN_HEIGHT, RADIUS, SPACE } from '../../theme/tokens';
import { formatDistance } from '../../words/format';

const STEP_M = 25;
const RANGE_M = MAX_RADIUS_M - MIN_RADIUS_M;

interface RadiusSliderProps {
  radiusM: number;
  onChange(radiusM: number): void;
}

/** The track is for fingers. The buttons beside it serve screen readers too. */
export function RadiusSlider({ radiusM, onChange }: RadiusSliderProps): ReactNode {
  const { action, outline } = usePalette();
  const track = useRef({ left: 0, width: 1 });
  const share = (radiusM - MIN_RADIUS_M) / RANGE_M;

  function set(metres: number): void {
    const stepped = Math.round(metres / STEP_M) * STEP_M;
    onChange(Math.min(MAX_RADIUS_M, Math.max(MIN_RADIUS_M, stepped)));
  }

  function drag({ nativeEvent }: GestureResponderEvent): void {
    const { left, width } = track.current;
    set(MIN_RADIUS_M + (RANGE_M * (nativeEvent.pageX - left)) / width);
  }

  /** True keeps Android's scroll view from taking over a finger that strays up or down. */
  function grab(event: GestureResponderEvent): boolean {
    track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
    drag(event);
    return true;
  }

  return (
    <View>
      <View style={styles.line}>
        <Text variant="capitals" tone="secondary" style={styles.fill}>
          Radius
        </Text>
        <Text variant="strong" aria-live="polite">
          {formatDistance(radiusM)}
        </Text>
      </View>
      <View style={styles.line}>
        <IconButton glyph={Minus} label="Smaller radius" onPress={() => set(radiusM - STEP_M)} />
        <View
          aria-hidden
          style={[styles.line, styles.track]}
          onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={grab}
          onResponderMove={drag}
        >
          <View style={[styles.rail, { flex: share, backgroundColor: action }]} />
          <View style={[styles.thumb, { backgroundColor: action }]} />
          <View style={[styles.rail, { flex: 1 - share, backgroundColor: outline }]} />
        </View>
        <IconButton glyph={Plus} label="Larger radius" onPress={() => set(radiusM + STEP_M)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  track: { flex: 1, height: MIN_HEIGHT.touch, pointerEvents: 'box-only' },
  rail: { height: SPACE.xs },
  thumb: { width: SPACE.xxl, height: SPACE.xxl, borderRadius: RADIUS.avatar },
});
