import type { MapStyleRule } from '../ports/views/map-kit';

export interface MapColors {
  land: string;
  park: string;
  water: string;
  road: string;
  label: string;
}

export const STANDARD_MAP: Record<'light' | 'dark', MapColors> = {
  light: { land: '#ECE9DF', park: '#D3E3C8', water: '#BBD9E2', road: '#FFFFFF', label: '#4C5F66' },
  dark: { land: '#111E23', park: '#16302A', water: '#08303D', road: '#263940', label: '#A2B3B7' },
};

/** Google's style JSON for a quiet map, on which the pins are the loudest thing. */
export function mapStyleRules({ land, park, water, road, label }: MapColors): MapStyleRule[] {
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
  ];
}
