import { DAY_MS, MINUTE_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { shapeFeed } from './feed';

const NOON = new Date(2027, 2, 10, 12).getTime();
const ID = '3f0c1a52-7c1e-4b0a-9d53-0c8f6a2e9b11';
const REFUSAL = { code: 'too_large', message: 'Too large.' };

const body = { writtenTs: NOON, content: { type: 'text', text: 'Hi' } };
const message = (id, change) => ({
  ...body,
  kind: 'message',
  id,
  ts: NOON,
  senderId: 'ben',
  ...change,
});
const reaction = { id: 'r', body: { messageId: ID, emoji: '👍' } };

function feed({ entries = [], ...sources }) {
  const loaded = { entries, reactions: {} };
  return shapeFeed({ loaded, acknowledged: [], unsent: [], myId: 'ada', ...sources }).reverse();
}

const kindsOf = (sources) => feed(sources).map(({ kind }) => kind);
const secondOf = (change) => feed({ entries: [message('a'), message('b', change)] }).at(-1);

describe('the feed', () => {
  it('heads each day with its date', () => {
    const entries = [message('a'), message('b'), message('c', { ts: NOON + DAY_MS })];

    expect(kindsOf({ entries })).toEqual(['day', 'message', 'message', 'day', 'message']);
  });

  it('does not go back a day for a message that has waited since yesterday', () => {
    const entries = [message('a', { ts: NOON + DAY_MS })];

    expect(kindsOf({ entries, unsent: [{ id: 'b', body }] })).toEqual([
      'day',
      'message',
      'message',
    ]);
  });

  it('marks where the unread messages begin', () => {
    const entries = [message('a'), message('b')];

    expect(kindsOf({ entries, firstUnreadId: 'b' })).toEqual([
      'day',
      'message',
      'unread',
      'message',
    ]);
  });

  it('shows a message once while it moves from the outbox to the log', () => {
    const item = { id: 'a', body };

    expect(kindsOf({ entries: [message('a')], acknowledged: [item], unsent: [item] })).toEqual([
      'day',
      'message',
    ]);
  });

  it('says why a message failed', () => {
    const [, item] = feed({ unsent: [{ id: 'a', body, refusal: REFUSAL }] });

    expect(item).toMatchObject({ delivery: 'failed', reason: 'Too large.' });
  });

  it('shows a reaction before it is sent', () => {
    const [, item] = feed({ entries: [message(ID)], unsent: [reaction] });

    expect(item.reactions).toEqual({ ada: '👍' });
  });

  it('leaves out a reaction that was refused', () => {
    const [, item] = feed({ entries: [message(ID)], unsent: [{ ...reaction, refusal: REFUSAL }] });

    expect(item.reactions).toBeUndefined();
  });
});

describe('a run of messages', () => {
  it('goes on while one person keeps writing', () => {
    expect(secondOf({ ts: NOON + MINUTE_MS }).startsRun).toBe(false);
  });

  it('ends when someone else writes', () => {
    expect(secondOf({ senderId: 'cleo' }).startsRun).toBe(true);
  });

  it('ends after a silence', () => {
    expect(secondOf({ ts: NOON + 6 * MINUTE_MS }).startsRun).toBe(true);
  });
});
