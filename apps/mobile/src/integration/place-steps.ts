import { DAY_MS, MINUTE_MS } from '@homeport/shared';
import { HOME, syncAll } from './family';

/** The first phone saves Home, with any changes, and the others hear of it. */
export async function addPlace(phones, changes = {}) {
  const [{ app, circle }] = phones;
  const usual = { name: 'Home', radiusM: 100, note: '', alertArrive: true, alertLeave: true };
  const place = { id: app.newId(), ...HOME, ...usual, ...changes };
  app.places.save(circle.id, place);
  await syncAll(...phones);
  return place;
}

/** Gives the phone as many points at a spot as any arrival or leave takes. */
export async function settleAt(phone, spot) {
  await phone.moveTo(spot);
  phone.ports.clock.jump(6 * MINUTE_MS);
  await phone.moveTo(spot);
}

/** Skips to the next `HH:mm`, in UTC. */
export function jumpTo(clock, time) {
  const sinceMidnightMs = Date.parse(`1970-01-01T${time}Z`);
  clock.jump(DAY_MS - ((clock.now() - sinceMidnightMs) % DAY_MS));
}

export function placeNotices(phone) {
  return phone.ports.notifier.shown.filter(({ channel }) => channel === 'places');
}

export function placeTitles(phone) {
  return placeNotices(phone).map(({ title }) => title);
}
