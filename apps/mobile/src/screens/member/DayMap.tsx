import type { LatLon } from '@homeport/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircleMap } from '../../components/map/CircleMap';
import { useFrame } from '../../components/map/use-frame';
import { useViews } from '../../hooks/use-app';
import type { Day } from '../../places/day';
import { usePalette } from '../../theme/palette-context';
import { StopMarker } from './StopTag';

interface DayMapProps {
  day: Day;
  /** Where the children are, so that the map fits them too. */
  alsoShow?: LatLon[];
  children?: ReactNode;
}

/** A day's path, with its stops numbered as in the timeline. */
export function DayMap({ day: { stops, paths }, alsoShow = [], children }: DayMapProps): ReactNode {
  const { Path } = useViews().map;
  const { action } = usePalette();
  const frame = useFrame([...paths.flat(), ...stops, ...alsoShow]);
  return (
    <View style={styles.map}>
      <CircleMap frame={frame} isStill>
        {paths.map((points, index) => (
          <Path key={index} points={points} color={action} />
        ))}
        {stops.map((stop, index) => (
          <StopMarker key={index} at={stop} number={index + 1} />
        ))}
        {children}
      </CircleMap>
    </View>
  );
}

const styles = StyleSheet.create({ map: { height: 260 } });
