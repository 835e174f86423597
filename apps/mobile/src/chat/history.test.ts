import { describe, expect, it } from 'vitest';
import { createMemoryStorage } from '../../dev/stand-ins/storage';
import { createStores } from '../store/stores';
import { createChatHistory } from './history';
import { openTranscript } from './transcript';

const CIRCLE = 'circle';
const line = (number) => ({ kind: 'line', id: String(number), ts: number, text: 'Hello' });
const numbersIn = (transcript) => transcript.store.getState().entries.map(({ ts }) => ts);
const range = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

function historyOf(count, storage = createMemoryStorage()) {
  const history = createChatHistory(createStores(storage));
  for (const number of range(0, count)) history.append(CIRCLE, line(number));
  return history;
}

function charactersReadToOpen(count) {
  const storage = createMemoryStorage();
  historyOf(count, storage);
  let characters = 0;
  function get(key) {
    characters += storage.get(key)?.length ?? 0;
    return storage.get(key);
  }
  openTranscript(historyOf(0, { ...storage, get }), CIRCLE);
  return characters;
}

describe('a transcript', () => {
  it('opens on the latest 50 entries', () => {
    expect(numbersIn(openTranscript(historyOf(123), CIRCLE))).toEqual(range(73, 123));
  });

  it('reads about as little to open 10,000 entries as 50', () => {
    expect(charactersReadToOpen(10_000)).toBeLessThan(1.2 * charactersReadToOpen(50));
  });

  it('pages back to the start', () => {
    const transcript = openTranscript(historyOf(123), CIRCLE);

    range(0, 3).forEach(transcript.loadOlder);

    expect(numbersIn(transcript)).toEqual(range(0, 123));
  });

  it('misses nothing that came before it began to follow', () => {
    const history = historyOf(49);
    const transcript = openTranscript(history, CIRCLE);

    history.append(CIRCLE, line(49));
    transcript.follow();
    history.append(CIRCLE, line(50));

    expect(numbersIn(transcript)).toEqual(range(0, 51));
  });

  it('does not grow with a long backlog', () => {
    const history = historyOf(0);
    const transcript = openTranscript(history, CIRCLE);
    transcript.follow();

    for (const number of range(0, 500)) history.append(CIRCLE, line(number));

    expect(numbersIn(transcript)).toEqual(range(300, 500));
  });

  it('brings the reactions to an older page with it', () => {
    const history = historyOf(60);
    history.react(CIRCLE, '3', 'ben', '👍');
    const transcript = openTranscript(history, CIRCLE);

    transcript.loadOlder();

    expect(transcript.store.getState().reactions['3']).toEqual({ ben: '👍' });
  });
});
