// Names and searches are cut into words by the same rules, so that they meet however each is spelt.
// Names are stored cut, so a change to these rules calls for importing everything again.

/** Spellings that count as one word. The first stands for them all. */
const SPELLINGS = `
  st street saint str strasse, ste sainte, ave avenue av avenida avda, rd road, dr drive,
  blvd boulevard bd, ln lane, ct court, pl place, sq square, ter terrace terr, cir circle,
  cres crescent, cl close, gdns gardens, pkwy parkway, hwy highway, expy expressway, rte route,
  trl trail, aly alley, plz plaza, hts heights, mt mount, ft fort, ctr center centre,
  n north, s south, e east, w west, nw northwest, ne northeast, sw southwest, se southeast,
  us usa, gb uk, jr junior, univ university, elem elementary, 1st first, 2nd second, 3rd third,
  4th fourth, 5th fifth, 6th sixth, 7th seventh, 8th eighth, 9th ninth, 10th tenth`;

const SPELLINGS_OF = new Map(
  SPELLINGS.split(',')
    .map((group) => group.trim().split(' '))
    .flatMap((group) => group.map((word): [string, string[]] => [word, group])),
);

/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

const ORDINAL = /^(\d+)(st|nd|rd|th)$/;

/** The words as they are spelt, without case, accents or punctuation. */
export function plainWords(text: string): string[] {
  const plain = text
    .replace(/['’ʼ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\b(?:(north|south)[ -]+(east|west)|([ns])[. ]+([ew]))\b/g, '$1$2$3$4');
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** One spelling for all of a word's: "avenue" gives "ave", and "Fifth" and "5th" give "5". */
export function standardWord(word: string): string {
  const [first = word] = SPELLINGS_OF.get(word) ?? [];
  return first.replace(ORDINAL, '$1').replace(/strasse$/, 'str');
}

export function standardWords(text: string): string[] {
  return plainWords(text).map(standardWord);
}

/** Every spelling that someone may be halfway through typing. */
export function spellingsOf(word: string): string[] {
  return [word, standardWord(word), ...(SPELLINGS_OF.get(word) ?? [])];
}

/** A house number or part of a postcode, as opposed to the "14th" of a street. */
export function isNumber(word: string): boolean {
  return /\d/.test(word) && !ORDINAL.test(word);
}
