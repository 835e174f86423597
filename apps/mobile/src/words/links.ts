import type { LatLon } from '@homeport/shared';
import type { Ports } from '../ports';

/** Keeps only what can be dialled, so that no one's "number" can carry anything else. */
export function callLink(phone: string): string {
  if (!phone.includes('+')) return `tel:${phone.replace(/\D/g, '')}`;
  return `tel:+${phone.replace('(0)', '').replace(/\D/g, '')}`;
}

export function directionsLink(platform: Ports['platform'], { lat, lon }: LatLon): string {
  const spot = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  return platform === 'ios' ? `https://maps.apple.com/?daddr=${spot}` : `geo:${spot}?q=${spot}`;
}
