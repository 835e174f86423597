import { useContext, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Circle, Polyline } from 'react-native-svg';
import type { MapDiscProps, MapKit, MapMarkerProps, MapPathProps } from '../../ports/views/map-kit';
import { CameraContext, project, toSvgPoints } from './camera';
import { GridSurface } from './GridSurface';
import { Layer } from './Layer';

function Marker(props: MapMarkerProps): ReactNode {
  const { at, width, height, anchor, label, isOnTop, onPress, children } = props;
  const { x, y } = project(useContext(CameraContext), at);
  const box = { left: x - anchor.x, top: y - anchor.y, width, height };
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      onPress={onPress}
      style={{ position: 'absolute', ...box, zIndex: isOnTop ? 1 : 0 }}
    >
      {children}
    </Pressable>
  );
}

function Disc({ centre, radiusM, color }: MapDiscProps): ReactNode {
  const camera = useContext(CameraContext);
  const { x, y } = project(camera, centre);
  const radius = radiusM / camera.metresPerPoint;
  return (
    <Layer>
      <Circle cx={x} cy={y} r={radius} fill={color} fillOpacity={0.2} stroke={color} />
    </Layer>
  );
}

function Path({ points, color }: MapPathProps): ReactNode {
  const line = toSvgPoints(useContext(CameraContext), points);
  return (
    <Layer>
      <Polyline
        points={line}
        fill="none"
        stroke={color}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Layer>
  );
}

/** Pins over a blank grid, for when Google's map has no key or no tiles. */
export const GRID_MAP: MapKit = { Surface: GridSurface, Marker, Disc, Path };
