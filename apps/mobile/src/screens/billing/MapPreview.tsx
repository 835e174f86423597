import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapStyle } from '../../billing/circle-look';
import { CircleMap } from '../../components/map/CircleMap';
import { MemberPins } from '../../components/map/MemberPins';
import { useMembers } from '../../hooks/use-circle';
import { useFamilyFrame } from '../map/use-family-frame';
import { MapSwatch } from './Swatches';

/** The family's own map in another style. A sketch, while no one has a pin. */
export function MapPreview({ mapStyle }: { mapStyle: MapStyle }): ReactNode {
  const members = useMembers();
  const { frame } = useFamilyFrame();
  return (
    <View aria-hidden style={styles.preview}>
      {frame.length > 0 ? (
        <CircleMap frame={frame} previewStyle={mapStyle} isStill>
          <MemberPins members={members} />
        </CircleMap>
      ) : (
        <View style={StyleSheet.absoluteFill}>
          <MapSwatch mapStyle={mapStyle} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ preview: { flexGrow: 1, minHeight: 200 } });
