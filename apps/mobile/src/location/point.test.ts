import { describe, expect, it } from 'vitest';
import { freshnessLabel, isStale } from './freshness';
import { isNewer, toPosition } from './point';

const at = (time) => Date.parse(`2027-03-10T${time}Z`);
const arriving = (ts, receivedTs, number) => toPosition({ ts, number }, 'id', receivedTs * 1000);

describe('the pin', () => {
  const second = arriving(at('12:06'), at('12:07'), 2);

  it('moves to a later fix', () => {
    expect(isNewer(arriving(at('12:11'), at('12:12'), 3), second)).toBe(true);
  });

  it('stays put for an older fix that is delivered later', () => {
    expect(isNewer(arriving(at('11:55'), at('12:08'), 1), second)).toBe(false);
  });

  it('moves on from a point dated eight years ahead', () => {
    expect(isNewer(second, arriving(Date.parse('2035-03-10'), at('12:07'), 1))).toBe(true);
  });

  it('moves on after the sender has lost count', () => {
    expect(isNewer(arriving(at('12:11'), at('12:12'), 1), second)).toBe(true);
  });

  it("moves on after the sender's clock is set back", () => {
    expect(isNewer(arriving(at('11:11'), at('12:12'), 3), second)).toBe(true);
  });
});

describe('freshness', () => {
  const fromAFastClock = arriving(at('12:00:50'), at('12:00:00'));

  it('is "Just now" for a sender whose clock is 50 s fast', () => {
    expect(freshnessLabel(fromAFastClock.ts, at('12:00:01'))).toBe('Just now');
  });

  it('turns grey after 30 minutes for that sender too', () => {
    expect(isStale(fromAFastClock.ts, at('12:30:01'))).toBe(true);
  });

  it('is not grey at 30 minutes', () => {
    expect(isStale(at('12:00'), at('12:30'))).toBe(false);
  });

  it('counts whole minutes', () => {
    expect(freshnessLabel(at('12:00'), at('12:02:40'))).toBe('2 min ago');
  });
});
