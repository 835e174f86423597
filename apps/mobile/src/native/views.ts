import { GRID_MAP } from '../components/grid-map/grid-map';
import type { Views } from '../ports/views';
import { GOOGLE_MAP } from './map/google-map';
import { Scanner } from './Scanner';
import Device from './specs/NativeDevice';

export function createNativeViews(): Views {
  return {
    // Without a key, Google's map takes the whole app down.
    map: Device.buildSettings().hasMapsKey ? GOOGLE_MAP : GRID_MAP,
    Scanner,
  };
}
