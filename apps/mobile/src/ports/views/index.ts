import type { MapKit } from './map-kit';

/** The native views that screens draw with. An entry point hands them in. */
export interface Views {
  map: MapKit;
}
