import type { LatLon } from '@homeport/shared';
import type { LatLng } from 'react-native-maps';

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}
