import { isNumber, plainWords, spellingsOf, standardWord, standardWords } from './words';

// The index holds three sorts of term: the words of a name, the words of where it is ("@dc"), and
// each of its other names whole ("=nueva_york"). Words hold only letters and digits, so nothing
// that someone types can act as syntax in a tsvector or a tsquery.

const MAX_WORDS = 12;
/** PostgreSQL refuses a term of over 2,046 bytes, and one typed sign may spell out as six. */
const MAX_LETTERS = 600;

const whereTerm = (word: string): string => `@${word}`;
const otherNameTerm = (words: string[]): string => `=${words.join('_')}`;

/** As a tsvector. */
export function termsOf(name: string, where: string, otherNames: string[] = []): string {
  const terms = new Set([
    ...plainWords(name).flatMap(spellingsOf),
    ...plainWords(where).flatMap(spellingsOf).map(whereTerm),
    ...otherNames.map(standardWords).map(otherNameTerm),
  ]);
  return [...terms].join(' ');
}

/** What someone typed, with a tsquery for each way in which it can match. */
export interface Phrase {
  words: string[];
  /** Any of these may be a house number. */
  numbers: string[];
  matches: string;
  matchesName: string;
  matchesOtherName: string;
}

export function phraseOf(text: string): Phrase | undefined {
  const typed = plainWords(text).slice(0, MAX_WORDS);
  if (typed.length === 0 || typed.join('').length > MAX_LETTERS) return undefined;

  // A number need not match, so that a missing house still finds its street.
  const needed = typed.every(isNumber) ? typed : typed.filter((word) => !isNumber(word));
  const isUnfinished = needed.at(-1) === typed.at(-1) && isEnoughToComplete(typed, needed);
  const choices = needed.map((word, index) =>
    isUnfinished && index === needed.length - 1
      ? [standardWord(word), `${word}:*`]
      : [standardWord(word)],
  );

  const inName = choices.map(anyOf);
  const inWhere = choices.map((terms) => anyOf(terms.map(whereTerm)));
  const inEither = choices.map((terms) => anyOf([...terms, ...terms.map(whereTerm)]));
  const matchesOtherName = anyOf(
    needed.map((_, last) => {
      const otherName = otherNameTerm(needed.slice(0, last + 1).map(standardWord));
      return allOf([otherName, ...inWhere.slice(last + 1)]);
    }),
  );
  return {
    words: typed.map(standardWord),
    numbers: typed.filter(isNumber),
    matches: anyOf([allOf([...inEither, anyOf(inName)]), matchesOtherName]),
    matchesName: allOf(inName),
    matchesOtherName,
  };
}

/** Three letters, or two after a house number. Fewer would match much of the world. */
function isEnoughToComplete(typed: string[], needed: string[]): boolean {
  return typed.join('').length >= 3 && needed.join('').length >= 2;
}

function anyOf(queries: string[]): string {
  return `(${queries.join(' | ')})`;
}

function allOf(queries: string[]): string {
  return `(${queries.join(' & ')})`;
}
