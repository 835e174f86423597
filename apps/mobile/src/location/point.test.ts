import { describe, expect, it } from 'vitest';
import { freshnessLabel, isStale } from './freshness';
import { isNewer, toPosition } from './point';

const at = (time) => Date.parse(`2027-03-10T${time}Z`);
const arriving = (ts, receivedTs) => toPosition({ ts }, `point ${ts}`, receivedTs * 1000);

describe('the pin', () => {
  it('moves to a later fix', () => {
    expect(isNewer(arriving(at('12:06'), at('12:07')), arriving(at('11:55'), at('11:56')))).toBe(
      true,
    );
  });

  it('stays put for an older fix that is delivered later', () => {
    expect(isNewer(arriving(at('11:55'), at('12:08')), arriving(at('12:06'), at('12:07')))).toBe(
      false,
    );
  });

  it('moves on from a point dated eight years ahead', () => {
    const future = arriving(Date.parse('2035-03-10'), at('12:00:00'));

    expect(isNewer(arriving(at('11:59:58'), at('12:00:01')), future)).toBe(true);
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
