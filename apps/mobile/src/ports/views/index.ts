import type { ComponentType } from 'react';
import type { MapKit } from './map-kit';
import type { ScannerProps } from './scanner';

/** The native views that screens draw with. An entry point hands them in. */
export interface Views {
  map: MapKit;
  Scanner: ComponentType<ScannerProps>;
}
