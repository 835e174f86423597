import { plainWords } from '../words';
import type { HelpSite } from './region';

const MAX_TEXT_CHARS = 200;

const SPECIALTIES: [label: string, pattern: RegExp][] = [
  ['Psychiatric', /psychiatr|psiquiatr|\bbehaviou?ral\b|\bmental\b/],
  ['Rehabilitation', /\brehab/],
  ["Children's", /\bchildren|pa?ediatr|\bkinder(klinik|spital|krankenhaus)/],
  ['Veterans', /\bveterans\b|\bva (medical|hospital)/],
  ['Heart', /\bcardi(o|ac)|\bheart (institute|cent(er|re))/],
  ['Elder care', /geriatr|gerontolog|\bhospice\b/],
];

const NO_FRONT_DESK = /\b(academy|training|warehouse|stables|clinic|impound|boys (and )?girls)\b/;

/** One line, of bounded length. Blank text counts as none. */
export function tidyText(text: string | undefined): string | undefined {
  const line = text
    ?.replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim()
    .normalize();
  if (!line) return undefined;
  return line.length > MAX_TEXT_CHARS ? [...line].slice(0, MAX_TEXT_CHARS).join('') : line;
}

/** The first number alone. A second one or an extension would be dialled as part of it. */
export function tidyPhone(text: string | undefined): string | undefined {
  const [first = ''] = tidyText(text)?.split(/[;,]|(?<=(?:\d\D*){7})\//) ?? [];
  return /\(?\+?\(?\d[\d\p{Pd} ()./]+\d/u.exec(first)?.[0];
}

/** Few sources say whom a hospital is for, but its name nearly always does. */
export function specialtyIn(name: string | undefined): string | undefined {
  const words = plainWords(name ?? '').join(' ');
  return SPECIALTIES.find(([, pattern]) => pattern.test(words))?.[0];
}

/** Maps mark all that the police own as police. No one should be sent to their stables. */
export function isOpenToThePublic({ kind, name = '' }: HelpSite): boolean {
  return kind !== 'police' || !NO_FRONT_DESK.test(plainWords(name).join(' '));
}
