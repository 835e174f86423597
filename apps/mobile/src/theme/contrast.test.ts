import { describe, expect, it } from 'vitest';
import { CircleColor, MapStyle } from '../billing/circle-look';
import { paletteOf } from './circle-colors';
import { mapColorsOf } from './map-styles';
import { ALARM_FILL, CEREMONY, EMERGENCY, INK, MEMBER_COLORS, STALE_GREY } from './palettes';

// WCAG 2 at level AA: 1.4.3 for text, and 1.4.11 for controls and drawings.
const TEXT = 4.5;
const SHAPE = 3;

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function pairsBelow(least, colors, inks, grounds) {
  return inks.flatMap((ink) =>
    grounds
      .filter((ground) => contrast(colors[ink], colors[ground]) < least)
      .map((ground) => `${ink} on ${ground}`),
  );
}

function inBothModes(names) {
  return names.flatMap((name) => [
    { title: `${name}, light`, name, isDark: false },
    { title: `${name}, dark`, name, isDark: true },
  ]);
}

const PALETTES = [
  ...inBothModes(CircleColor.options).map(({ title, name, isDark }) => [
    title,
    paletteOf(name, isDark),
  ]),
  ['ceremony', CEREMONY],
  ['emergency', EMERGENCY],
];

it("measures WCAG's lightest passing grey at 4.54", () => {
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(PALETTES)('the palette %s', (_, palette) => {
  it('has readable text on every surface', () => {
    const inks = ['text', 'secondary', 'action', 'alarm', 'caution'];

    expect(pairsBelow(TEXT, palette, inks, ['page', 'panel', 'panelPressed'])).toEqual([]);
  });

  it('has a readable label on a filled button', () => {
    expect(pairsBelow(TEXT, palette, ['onAction'], ['action', 'actionPressed'])).toEqual([]);
  });

  it.each(['alarm', 'caution'])('has readable text on the %s wash', (tone) => {
    expect(pairsBelow(TEXT, palette, [tone, 'text'], [`${tone}Wash`])).toEqual([]);
  });

  it('has outlines that show', () => {
    expect(pairsBelow(SHAPE, palette, ['outline'], ['page', 'panel'])).toEqual([]);
  });
});

describe.each(inBothModes(MapStyle.options))('the map style $title', ({ name, isDark }) => {
  const map = mapColorsOf(name, isDark);

  it('has labels that are readable on their halo', () => {
    expect(contrast(map.label, map.land)).toBeGreaterThanOrEqual(TEXT);
  });

  it('shows a route in every circle colour', () => {
    const routes = CircleColor.options.map((color) => [color, paletteOf(color, isDark).action]);
    const colors = { ...map, ...Object.fromEntries(routes) };
    const grounds = ['land', 'park', 'water', 'road'];

    expect(pairsBelow(SHAPE, colors, CircleColor.options, grounds)).toEqual([]);
  });
});

it('has a readable initial on every avatar', () => {
  const fills = { ...MEMBER_COLORS, stale: STALE_GREY };

  expect(pairsBelow(TEXT, { ...fills, INK }, ['INK'], Object.keys(fills))).toEqual([]);
});

it('has a readable label on the alarm button', () => {
  expect(pairsBelow(TEXT, ALARM_FILL, ['text'], ['fill', 'pressed'])).toEqual([]);
});
