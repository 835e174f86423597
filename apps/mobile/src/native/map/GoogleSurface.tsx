import type { LatLon } from '@homeport/shared';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type LatLng, type MapPressEvent } from 'react-native-maps';
import type { MapSurfaceProps } from '../../ports/views/map-kit';
import { toLatLng } from './lat-lng';

/** Room around the outermost points, and above them for their pins. */
const EDGE_PADDING = { top: 96, right: 72, bottom: 32, left: 72 };
/** About 150 m to either side, so that a lone point comes with its streets. */
const NEIGHBOURHOOD_DEG = 0.002;

interface GoogleSurfaceProps extends MapSurfaceProps {
  onTilesLoaded(): void;
}

export function GoogleSurface(props: GoogleSurfaceProps): ReactNode {
  const { frame, bottomInset = 0, styleRules, isStill, onPress, onTilesLoaded, children } = props;
  const map = useRef<MapView>(null);
  const hasFitted = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);

  useEffect(() => {
    // Android throws if a map with no size is asked to fit anything.
    if (!isReady || !hasSize || frame.length === 0) return;
    const options = { edgePadding: EDGE_PADDING, animated: hasFitted.current };
    map.current?.fitToCoordinates(frame.flatMap(neighbourhoodOf), options);
    hasFitted.current = true;
  }, [frame, isReady, hasSize]);

  function press({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action === 'marker-press') return;
    onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={styleRules}
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      scrollEnabled={!isStill}
      zoomEnabled={!isStill}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHasSize(true)}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onTilesLoaded}
      onPress={press}
    >
      {children}
    </MapView>
  );
}

function neighbourhoodOf({ lat, lon }: LatLon): LatLng[] {
  return [-NEIGHBOURHOOD_DEG, NEIGHBOURHOOD_DEG].map((east) => toLatLng({ lat, lon: lon + east }));
}
