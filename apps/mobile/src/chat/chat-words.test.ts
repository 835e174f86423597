import { HOUR_MS } from '@homeport/shared';
import { expect, it } from 'vitest';
import { formatClock } from '../words/format';
import { chatNotice } from './chat-notice';
import { formatLength, splitAtLinks, timeOf } from './chat-words';

const NOON = new Date(2027, 2, 10, 12).getTime();
const linksIn = (text) => splitAtLinks(text).flatMap((part) => (part.isLink ? [part.text] : []));

it('dates a late message by when it was written', () => {
  expect(timeOf({ writtenTs: NOON - HOUR_MS, ts: NOON })).toBe(formatClock(NOON - HOUR_MS));
});

it('never dates a message after it reached the server', () => {
  expect(timeOf({ writtenTs: NOON + HOUR_MS, ts: NOON })).toBe(formatClock(NOON));
});

it('rounds a length up into the next minute', () => {
  expect(formatLength(59_700)).toBe('1:00');
});

it("leaves a sentence's punctuation out of a link", () => {
  expect(linksIn('See (https://example.org/a?b=c).')).toEqual(['https://example.org/a?b=c']);
});

it('makes no link of anything but a web address', () => {
  expect(linksIn('homeport://sos tel:911 javascript:alert(1)')).toEqual([]);
});

it('keeps a message out of its notice while the app is locked', () => {
  const circle = { id: 'c', name: 'Family', people: {} };
  const news = { count: 1, latest: { senderId: 'ben', text: 'The key is under the mat' } };

  expect(chatNotice(circle, news, true)).toMatchObject({
    title: '1 new message in Family',
    body: 'Unlock Homeport to read.',
  });
});
