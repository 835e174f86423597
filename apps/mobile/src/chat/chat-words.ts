import { SECOND_MS } from '@homeport/shared';
import { formatMoment } from '../words/format';
import type { Message } from './entry';
import type { Content } from './message';

/** Punctuation at the end belongs to the sentence. */
const WEB_LINK = /(https?:\/\/\S*[^\s.,;:!?)"'’”])/i;

export function formatLength(ms: number): string {
  const seconds = Math.round(ms / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** When it was written, so that one that waited for a signal does not look new. */
export function timeOf({ writtenTs, ts }: Message): string {
  return formatMoment(Math.min(writtenTs, ts), ts);
}

export function describeContent(content: Content): string {
  switch (content.type) {
    case 'text':
      return content.text;
    case 'photo':
      return 'Photo';
    case 'voice':
      return `Voice note, ${formatLength(content.durationMs)}`;
  }
}

/** Only web addresses become links, and each shows exactly where it leads. */
export function splitAtLinks(text: string): { text: string; isLink: boolean }[] {
  return text.split(WEB_LINK).map((part, index) => ({ text: part, isLink: index % 2 === 1 }));
}
