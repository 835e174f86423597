import type { HelpKind, HelpSource, LatLon } from '@homeport/shared';
import type { Ports } from '../ports';

export const HELP_WORDS: Record<HelpKind, { tab: string; one: string; many: string }> = {
  hospital: { tab: 'Hospital', one: 'Hospital', many: 'hospitals' },
  pharmacy: { tab: 'Pharmacy', one: 'Pharmacy', many: 'pharmacies' },
  fuel: { tab: 'Gas', one: 'Gas station', many: 'gas stations' },
  police: { tab: 'Police', one: 'Police station', many: 'police stations' },
};

export function sourceLine({ credit, asOf }: HelpSource): string {
  const [year, month] = asOf?.split('-').map(Number) ?? [];
  if (!year) return `${credit}, date unknown`;
  if (!month) return `${credit}, ${year}`;
  const date = new Date(year, month - 1);
  return `${credit}, ${date.toLocaleDateString(undefined, { month: 'long', year: 'numeric' })}`;
}

/** The maps app is told the spot to about a kilometre, which is enough to search around. */
export function mapsSearchLink(platform: Ports['platform'], what: string, near: LatLon): string {
  const spot = `${near.lat.toFixed(2)},${near.lon.toFixed(2)}`;
  const query = encodeURIComponent(what);
  return platform === 'ios'
    ? `https://maps.apple.com/?q=${query}&sll=${spot}`
    : `geo:${spot}?q=${query}`;
}
