import type { LatLon } from '@homeport/shared';
import type { ComponentType, ReactNode } from 'react';

/** One rule of Google's map style JSON. */
export interface MapStyleRule {
  featureType?: string;
  elementType?: string;
  stylers: Record<string, string | number>[];
}

export interface MapSurfaceProps {
  /** The camera fits these points whenever it gets a new array, and is the user's in between. */
  frame: LatLon[];
  /** The height of whatever covers the bottom of the map. */
  bottomInset?: number;
  styleRules: MapStyleRule[];
  /** For a map inside a scrolling page. */
  isStill?: boolean;
  onPress?(at: LatLon): void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  at: LatLon;
  /** Android clips a marker that has no fixed size. */
  width: number;
  height: number;
  /** The point of the marker that sits on `at`, from its top left corner. */
  anchor: { x: number; y: number };
  /** For screen readers. */
  label: string;
  /** Changes whenever the children look different, because a native marker is drawn once. */
  drawingKey: string;
  /** Keeps it above the other markers. */
  isOnTop?: boolean;
  onPress?(): void;
  children: ReactNode;
}

export interface MapDiscProps {
  centre: LatLon;
  radiusM: number;
  /** `#RRGGBB`. The fill is a wash of it. */
  color: string;
}

export interface MapPathProps {
  points: LatLon[];
  color: string;
}

export interface MapKit {
  Surface: ComponentType<MapSurfaceProps>;
  Marker: ComponentType<MapMarkerProps>;
  Disc: ComponentType<MapDiscProps>;
  Path: ComponentType<MapPathProps>;
}
