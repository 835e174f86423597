import CircleDot from 'lucide-react-native/icons/circle-dot';
import Flag from 'lucide-react-native/icons/flag';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { CircleMap } from '../../components/map/CircleMap';
import { fromWaypoint, type Waypoint } from '../../driving/route';
import type { TripMap } from '../../driving/trip';
import { useViews } from '../../hooks/use-app';
import { usePalette } from '../../theme/palette-context';
import { RADIUS } from '../../theme/tokens';

const PIN_SIZE = 26;
const PINS = {
  Start: { glyph: CircleDot, tone: 'action' },
  End: { glyph: Flag, tone: 'action' },
  'Hard brake': { glyph: OctagonAlert, tone: 'caution' },
} as const;

export function RouteMap({ route, brakeSpots }: TripMap): ReactNode {
  const { Path } = useViews().map;
  const { action } = usePalette();
  // A route never changes, and a new array would move the camera.
  const [points] = useState(() => route.map(fromWaypoint));
  return (
    <View style={styles.map}>
      <CircleMap frame={points} isStill>
        <Path points={points} color={action} />
        {brakeSpots.map((spot, index) => (
          <RoutePin key={index} label="Hard brake" at={spot} />
        ))}
        <RoutePin label="Start" at={route[0]} />
        <RoutePin label="End" at={route.at(-1)} />
      </CircleMap>
    </View>
  );
}

function RoutePin({ label, at }: { label: keyof typeof PINS; at?: Waypoint }): ReactNode {
  const { Marker } = useViews().map;
  const palette = usePalette();
  if (!at) return null;

  const { glyph, tone } = PINS[label];
  return (
    <Marker
      at={fromWaypoint(at)}
      width={PIN_SIZE}
      height={PIN_SIZE}
      anchor={{ x: PIN_SIZE / 2, y: PIN_SIZE / 2 }}
      label={label}
      drawingKey={palette[tone]}
    >
      <View style={[styles.pin, { backgroundColor: palette[tone], borderColor: palette.panel }]}>
        <Icon glyph={glyph} size="small" tone="onAction" />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  map: { height: 260 },
  pin: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
});
