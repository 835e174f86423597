import type { CircleColor } from '../billing/circle-look';
import { DARK, LIGHT, type Palette } from './palettes';

type Shades = [action: string, actionPressed: string];

function tinted(palette: Palette, [action, actionPressed]: Shades): Palette {
  return { ...palette, action, actionPressed };
}

function pair(light: Shades, dark: Shades): Record<'light' | 'dark', Palette> {
  return { light: tinted(LIGHT, light), dark: tinted(DARK, dark) };
}

const PALETTES: Record<CircleColor, Record<'light' | 'dark', Palette>> = {
  harbor: { light: LIGHT, dark: DARK },
  forest: pair(['#23693A', '#1A512C'], ['#86D69B', '#68BB7F']),
  indigo: pair(['#4349B5', '#333894'], ['#AEB4FF', '#9299EB']),
  plum: pair(['#833A8C', '#682C70'], ['#E3A8EA', '#CA8BD2']),
  graphite: pair(['#3D4C54', '#2A363C'], ['#C3D0D6', '#A5B5BC']),
};

/** A circle's colour takes the place of the action colour. */
export function paletteOf(color: CircleColor, isDark: boolean): Palette {
  return PALETTES[color][isDark ? 'dark' : 'light'];
}
