import { SECOND_MS } from '@homeport/shared';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRID_MAP } from '../../components/grid-map/grid-map';
import type {
  MapDiscProps,
  MapKit,
  MapMarkerProps,
  MapPathProps,
  MapSurfaceProps,
} from '../../ports/views/map-kit';
import { GoogleDisc, GoogleMarker, GooglePath } from './google-overlays';
import { GoogleSurface } from './GoogleSurface';

const TILES_DUE_MS = 6 * SECOND_MS;

const IsOnGrid = createContext(false);

/** Google's map keeps trying underneath, and the grid goes as soon as its tiles come. */
function Surface(props: MapSurfaceProps): ReactNode {
  const [hasTiles, setHasTiles] = useState(false);
  const [areTilesDue, setAreTilesDue] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setAreTilesDue(true), TILES_DUE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.surface}>
      <GoogleSurface {...props} onTilesLoaded={() => setHasTiles(true)} />
      {areTilesDue && !hasTiles && (
        <View style={StyleSheet.absoluteFill}>
          <IsOnGrid value>
            <GRID_MAP.Surface {...props} />
          </IsOnGrid>
        </View>
      )}
    </View>
  );
}

function Marker(props: MapMarkerProps): ReactNode {
  return useContext(IsOnGrid) ? <GRID_MAP.Marker {...props} /> : <GoogleMarker {...props} />;
}

function Disc(props: MapDiscProps): ReactNode {
  return useContext(IsOnGrid) ? <GRID_MAP.Disc {...props} /> : <GoogleDisc {...props} />;
}

function Path(props: MapPathProps): ReactNode {
  return useContext(IsOnGrid) ? <GRID_MAP.Path {...props} /> : <GooglePath {...props} />;
}

export const GOOGLE_MAP: MapKit = { Surface, Marker, Disc, Path };

const styles = StyleSheet.create({ surface: { flex: 1 } });
