import type { MapStyle } from '../billing/circle-look';
import type { MapStyleRule } from '../ports/views/map-kit';

export interface MapColors {
  land: string;
  park: string;
  water: string;
  road: string;
  label: string;
}

const BY_DAY: Record<MapStyle, MapColors> = {
  standard: {
    land: '#ECE9DF',
    park: '#D3E3C8',
    water: '#BBD9E2',
    road: '#FFFFFF',
    label: '#4C5F66',
  },
  chart: { land: '#F1E0B9', park: '#DDD29B', water: '#8FC3C9', road: '#FFF8E6', label: '#5B4620' },
  meadow: { land: '#DCEBCB', park: '#AED69A', water: '#9CCDF0', road: '#FFFFFF', label: '#2F4F35' },
  mono: { land: '#F6F6F6', park: '#E4E4E4', water: '#CCCCCC', road: '#B4B4B4', label: '#1F1F1F' },
};

const BY_NIGHT: Record<MapStyle, MapColors> = {
  standard: {
    land: '#111E23',
    park: '#16302A',
    water: '#08303D',
    road: '#263940',
    label: '#A2B3B7',
  },
  chart: { land: '#261E12', park: '#322F17', water: '#0F2A45', road: '#4A3B22', label: '#DCC594' },
  meadow: { land: '#122116', park: '#1D4026', water: '#12354F', road: '#2D4634', label: '#B2D1B4' },
  mono: { land: '#0D0D0D', park: '#1C1C1C', water: '#2B2B2B', road: '#4D4D4D', label: '#E8E8E8' },
};

export function mapColorsOf(style: MapStyle, isDark: boolean): MapColors {
  return (isDark ? BY_NIGHT : BY_DAY)[style];
}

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
