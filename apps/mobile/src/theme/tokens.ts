import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 } as const;
export const RADIUS = { badge: 4, control: 8, avatar: 12, sheet: 16 } as const;
export const MIN_HEIGHT = { touch: 48, button: 52, row: 64 } as const;
export const ICON_SIZE = { small: 14, medium: 20, large: 24, huge: 40 } as const;
export const DURATION_MS = { press: 100, fade: 150, entrance: 240 } as const;

/** How far text follows the phone's size setting. What cannot scroll away grows less. */
export const MAX_TEXT_SCALE = { content: 2, control: 1.5, bar: 1.3 } as const;

/** Each file has its PostScript name, so one name serves both platforms. */
export const FONT = {
  regular: 'AtkinsonHyperlegibleNext-Regular',
  semiBold: 'AtkinsonHyperlegibleNext-SemiBold',
  bold: 'AtkinsonHyperlegibleNext-Bold',
} as const;

export const TYPE = {
  countdown: { fontFamily: FONT.bold, fontSize: 72, lineHeight: 84 },
  code: { fontFamily: FONT.bold, fontSize: 40, lineHeight: 48, letterSpacing: 2 },
  headline: { fontFamily: FONT.bold, fontSize: 28, lineHeight: 34 },
  sheetTitle: { fontFamily: FONT.bold, fontSize: 22, lineHeight: 28 },
  barTitle: { fontFamily: FONT.semiBold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONT.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  detailStrong: { fontFamily: FONT.semiBold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: FONT.semiBold, fontSize: 12, lineHeight: 16 },
  capitals: {
    fontFamily: FONT.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.96,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
