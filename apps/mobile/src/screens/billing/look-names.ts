import type { CircleColor, MapStyle } from '../../billing/circle-look';

export const COLOR_NAMES: Record<CircleColor, string> = {
  harbor: 'Harbor',
  forest: 'Forest',
  indigo: 'Indigo',
  plum: 'Plum',
  graphite: 'Graphite',
};

export const MAP_STYLE_NAMES: Record<MapStyle, string> = {
  standard: 'Standard',
  chart: 'Sea chart',
  meadow: 'Meadow',
  mono: 'Pencil',
};
