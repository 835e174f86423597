import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Marker, Polyline } from 'react-native-maps';
import type { MapDiscProps, MapMarkerProps, MapPathProps } from '../../ports/views/map-kit';
import { toLatLng } from './lat-lng';

/** Following a marker's view costs a picture every frame, so it stops once a change is drawn. */
const DRAWING_MS = 500;
const WASH_ALPHA = '33';

export function GoogleMarker(props: MapMarkerProps): ReactNode {
  const { at, width, height, anchor, label, drawingKey, isOnTop, onPress, children } = props;
  const [drawnKey, setDrawnKey] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setDrawnKey(drawingKey), DRAWING_MS);
    return () => clearTimeout(timer);
  }, [drawingKey]);

  return (
    <Marker
      coordinate={toLatLng(at)}
      anchor={{ x: anchor.x / width, y: anchor.y / height }}
      zIndex={isOnTop ? 1 : 0}
      accessibilityLabel={label}
      tracksViewChanges={drawnKey !== drawingKey}
      onPress={onPress}
    >
      <View collapsable={false} style={{ width, height }}>
        {children}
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
