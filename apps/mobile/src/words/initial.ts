import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** The first whole character of a name, be it a letter with accents or a joined emoji. */
export function initialOf(name: string): string {
  const [first = ''] = splitGraphemes(name.trim());
  return first.toUpperCase();
}
