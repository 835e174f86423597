import { MINUTE_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { stateAt } from './request';
import { requestStatus } from './request-status';
import { withoutMember, withStep } from './request-steps';

const SPOT = { lat: 44, lon: -87 };
const PICKUP = { kind: 'pickup', spot: SPOT };
const WALK = { kind: 'walk', spot: SPOT };
const ASK_ALL = { kind: 'checkin_all', askedIds: ['ben', 'cleo'] };

function step(senderId, minute, body, id = `${senderId} at ${minute}`) {
  return { id, senderId, ts: minute * MINUTE_MS, body: { ts: minute * MINUTE_MS, ...body } };
}

const change = (senderId, minute, state) => step(senderId, minute, { requestId: 'request', state });
const checkIn = (senderId, minute, answeredIds = ['request']) =>
  step(senderId, minute, { kind: 'checked_in', spot: SPOT, answeredIds });

/** What has become of a request that Ada opened at minute 0. */
function after(opening, ...steps) {
  return [step('ada', 0, opening, 'request'), ...steps].reduce(withStep, [])[0];
}

describe('a pickup', () => {
  it('keeps its first driver', () => {
    expect(
      after(PICKUP, change('ben', 1, 'accepted'), change('cleo', 1, 'accepted')).driverId,
    ).toBe('ben');
  });

  it('takes a new driver once the first has backed out', () => {
    const steps = [
      change('ben', 1, 'accepted'),
      change('ben', 2, 'open'),
      change('cleo', 3, 'accepted'),
    ];

    expect(after(PICKUP, ...steps).driverId).toBe('cleo');
  });

  it('cannot be accepted by the member who asked', () => {
    expect(after(PICKUP, change('ada', 1, 'accepted')).state).toBe('open');
  });

  it('cannot be accepted after an hour', () => {
    expect(after(PICKUP, change('ben', 61, 'accepted')).driverId).toBeUndefined();
  });

  it.each(['open', 'enroute', 'arrived', 'cancelled', 'expired'])(
    'is not made %s by an onlooker',
    (state) => {
      expect(after(PICKUP, change('ben', 1, 'accepted'), change('cleo', 2, state)).state).toBe(
        'accepted',
      );
    },
  );

  it('stays cancelled when an acceptance comes late', () => {
    expect(after(PICKUP, change('ada', 1, 'cancelled'), change('ben', 2, 'accepted')).state).toBe(
      'cancelled',
    );
  });

  it('is not expired by an owner who missed its acceptance', () => {
    expect(after(PICKUP, change('ben', 50, 'accepted'), change('ada', 61, 'expired')).state).toBe(
      'accepted',
    );
  });
});

describe('an ask to everyone', () => {
  it.each([
    [29, 'open'],
    [30, 'expired'],
  ])('after %i min is %s', (minute, state) => {
    expect(stateAt(after(ASK_ALL, checkIn('ben', 1)), minute * MINUTE_MS)).toBe(state);
  });

  it('ends with the last answer', () => {
    expect(after(ASK_ALL, checkIn('ben', 1), checkIn('cleo', 2)).state).toBe('arrived');
  });

  it('is not answered by an older check-in that syncs late', () => {
    expect(after(ASK_ALL, checkIn('ben', 1, [])).answers).toEqual({});
  });

  it('does not wait for someone who has left', () => {
    expect(withoutMember(after(ASK_ALL, checkIn('ben', 1)), 'cleo', 2 * MINUTE_MS).state).toBe(
      'arrived',
    );
  });

  it("expires by the server's clock when the sender's is a day fast", () => {
    expect(after({ ...ASK_ALL, ts: 1440 * MINUTE_MS }).expiresTs).toBe(30 * MINUTE_MS);
  });
});

describe("a walk's status", () => {
  const facts = {
    request: after(WALK),
    delivery: 'sent',
    eta: { minutes: 12 },
    seenTs: 9 * MINUTE_MS,
    now: 10 * MINUTE_MS,
  };

  it('words the ETA as an estimate', () => {
    expect(requestStatus(facts).text).toBe('About 12 min away');
  });

  it('gives no ETA from a phone that has gone quiet', () => {
    expect(requestStatus({ ...facts, seenTs: 7 * MINUTE_MS }).text).toBe('No update for 3 min');
  });

  it('says so while the circle has not been told', () => {
    expect(requestStatus({ ...facts, delivery: 'offline' }).text).toBe(
      "Not sent yet. We'll keep trying.",
    );
  });
});
