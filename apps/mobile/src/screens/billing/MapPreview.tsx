import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapStyle } from '../../billing/circle-look';
import { CircleMap } from '../../components/map/CircleMap';
import { useApp, useViews } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { usePalette } from '../../theme/palette-context';
import { MapSwatch } from './Swatches';

const SAMPLE_PLACE_RADIUS_M = 100;

/** The real map around a member, with a ring as a place would have. A sketch, if no one has a pin. */
export function MapPreview({ mapStyle }: { mapStyle: MapStyle }): ReactNode {
  const { positions } = useApp();
  const { Disc } = useViews().map;
  const circleId = useCircle().id;
  const color = usePalette().action;
  const [frame] = useState(() => positions.everyone(circleId).slice(0, 1));
  const [centre] = frame;

  return (
    <View aria-hidden style={styles.preview}>
      {centre ? (
        <CircleMap frame={frame} previewStyle={mapStyle} isStill>
          <Disc centre={centre} radiusM={SAMPLE_PLACE_RADIUS_M} color={color} />
        </CircleMap>
      ) : (
        <View style={StyleSheet.absoluteFill}>
          <MapSwatch mapStyle={mapStyle} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ preview: { flexGrow: 1, minHeight: 180 } });
