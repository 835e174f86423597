import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Marker, Polyline } from 'react-native-maps';
import type { MapDiscProps, MapMarkerProps, MapPathProps } from '../../ports/views/map-kit';
import { toLatLng } from './lat-lng';

/** Following a marker's view costs a picture every frame, so it stops once a change is drawn. */
const DRAWING_MS = 500;
const WASH_ALPHA = '33';

export function GoogleMarker(props: MapMarkerProps): ReactNode {
  const { at, width, height, anchor, label, drawingKey, onPress, children } = props;
  const [drawnKey, setDrawnKey] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setDrawnKey(drawingKey), DRAWING_MS);
    return () => clearTimeout(timer);
  }, [drawingKey]);

  // Google wants the anchor inside the marker, so the marker grows to reach one that lies outside.
  const left = Math.max(0, -anchor.x);
  const top = Math.max(0, -anchor.y);
  const box = { width: left + Math.max(width, anchor.x), height: top + Math.max(height, anchor.y) };

  return (
    <Marker
      coordinate={toLatLng(at)}
      anchor={{ x: (left + anchor.x) / box.width, y: (top + anchor.y) / box.height }}
      accessibilityLabel={label}
      tracksViewChanges={drawnKey !== drawingKey}
      onPress={onPress}
    >
      <View collapsable={false} style={box}>
        <View style={{ left, top, width, height }}>{children}</View>
      </View>
    </Marker>
  );
}

export function GoogleDisc({ centre, radiusM, color }: MapDiscProps): ReactNode {
  return (
    <Circle
      center={toLatLng(centre)}
      radius={radiusM}
      strokeColor={color}
      strokeWidth={1}
      fillColor={color + WASH_ALPHA}
    />
  );
}

export function GooglePath({ points, color }: MapPathProps): ReactNode {
  return <Polyline coordinates={points.map(toLatLng)} strokeColor={color} strokeWidth={4} />;
}
