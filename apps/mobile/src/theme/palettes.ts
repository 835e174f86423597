import type { MemberColor } from '../circles/profile';

export interface Palette {
  isDark: boolean;
  page: string;
  panel: string;
  panelPressed: string;
  text: string;
  secondary: string;
  outline: string;
  divider: string;
  action: string;
  actionPressed: string;
  onAction: string;
  alarm: string;
  alarmWash: string;
  caution: string;
  cautionWash: string;
}

export const LIGHT: Palette = {
  isDark: false,
  page: '#F7F5EF',
  panel: '#FFFFFF',
  panelPressed: '#E9E7DF',
  text: '#10242B',
  secondary: '#4C5F66',
  outline: '#73848A',
  divider: '#D9DAD3',
  action: '#0A6580',
  actionPressed: '#084F65',
  onAction: '#FFFFFF',
  alarm: '#C0201A',
  alarmWash: '#FCE6E2',
  caution: '#7D5200',
  cautionWash: '#FBEFCF',
};

export const DARK: Palette = {
  isDark: true,
  page: '#0C161A',
  panel: '#15242A',
  panelPressed: '#20333A',
  text: '#EEF2EE',
  secondary: '#A2B3B7',
  outline: '#71868C',
  divider: '#263940',
  action: '#6FD0E6',
  actionPressed: '#52B5CC',
  onAction: '#07232C',
  alarm: '#FF8A7D',
  alarmWash: '#3A1613',
  caution: '#F0C25E',
  cautionWash: '#33280C',
};

/** First run, invite, transfer and lock, in both modes. */
export const CEREMONY: Palette = {
  ...DARK,
  page: '#08303D',
  panel: '#0E3D4C',
  panelPressed: '#134555',
  divider: '#1F5262',
};

/** Only for SOS and crash. */
export const ALARM_FILL = { fill: '#C0201A', pressed: '#9A1914', text: '#FFFFFF' } as const;

/** A whole page in the alarm colour. */
export const EMERGENCY: Palette = {
  ...DARK,
  page: ALARM_FILL.fill,
  panel: ALARM_FILL.pressed,
  panelPressed: '#7E1410',
  text: ALARM_FILL.text,
  secondary: '#FFEDEA',
  outline: ALARM_FILL.text,
  divider: '#D8625D',
  action: ALARM_FILL.text,
  actionPressed: '#FCE6E2',
  onAction: ALARM_FILL.fill,
  alarm: ALARM_FILL.text,
  alarmWash: ALARM_FILL.pressed,
  caution: ALARM_FILL.text,
  cautionWash: ALARM_FILL.pressed,
};

/** Initials and pin outlines, in both modes. */
export const INK = '#10242B';
export const SCRIM = '#050C0FA6';
export const STALE_GREY = '#BCC4C6';

export const MEMBER_COLORS: Record<MemberColor, string> = {
  sky: '#7DB9F5',
  marigold: '#F5C242',
  fern: '#5DB872',
  orchid: '#D98AD9',
  apricot: '#F29A55',
  lagoon: '#35B8B8',
  iris: '#968CF0',
  lime: '#C5E06A',
  blossom: '#F9BCD4',
  mint: '#9BEBD3',
  clay: '#B89478',
  mist: '#CBD3F5',
};
