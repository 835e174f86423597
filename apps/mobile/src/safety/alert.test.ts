import { HOUR_MS, MINUTE_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { deliveryOf, lastKnownLocation, mayClose } from './alert';
import { locationLine } from './alert-words';

const location = { lat: 1, lon: 2, accuracyM: 10, ts: 1000 };
const alert = { circleId: 'family', id: 'sos', isMine: false, ts: 0, sentTs: 0, location };
const item = { kind: 'record', circleId: 'family', subject: { id: 'sos' } };

describe('mayClose', () => {
  it('allows it once the phone has been silent for 10 minutes', () => {
    expect(mayClose(alert, MINUTE_MS, 11 * MINUTE_MS)).toBe(true);
  });

  it('refuses while points keep coming', () => {
    expect(mayClose(alert, 10 * MINUTE_MS, 11 * MINUTE_MS)).toBe(false);
  });

  it('counts the silence from the arrival of an alert that was long queued', () => {
    expect(mayClose({ ...alert, sentTs: 10 * MINUTE_MS }, MINUTE_MS, 11 * MINUTE_MS)).toBe(false);
  });

  it('allows it after 6 hours, though points keep coming', () => {
    expect(mayClose(alert, 6 * HOUR_MS, 6 * HOUR_MS)).toBe(true);
  });
});

describe('deliveryOf', () => {
  const unsent = { ...alert, sentTs: undefined };

  it('is sent once the server has confirmed it', () => {
    expect(deliveryOf([alert], [])).toBe('sent');
  });

  it('is waiting while any one circle lacks it', () => {
    expect(deliveryOf([{ ...alert, circleId: 'friends' }, unsent], [item])).toBe('waiting');
  });

  it('has failed when the server refused it', () => {
    expect(deliveryOf([unsent], [{ ...item, refusal: { code: 'bad_request' } }])).toBe('failed');
  });

  it('has failed when it left the outbox unconfirmed', () => {
    expect(deliveryOf([unsent], [])).toBe('failed');
  });
});

describe("an alert's location", () => {
  it('gives way to a newer pin', () => {
    expect(lastKnownLocation(alert, { ...location, ts: 2000 }).ts).toBe(2000);
  });

  it('stands against an older pin', () => {
    expect(lastKnownLocation(alert, { ...location, ts: 500 })).toBe(location);
  });

  it('is shown with its age', () => {
    expect(locationLine(location, 1000 + 20 * MINUTE_MS)).toBe('Last located 20 min ago');
  });
});
