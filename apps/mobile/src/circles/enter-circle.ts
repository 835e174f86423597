import type { SealedRecord, Seat } from '@homeport/shared';
import type { Connected } from '../core/create-core';
import type { Circle } from './circle';

interface Entry {
  circle: Omit<Circle, 'seats' | 'subscription'>;
  /** Every version of the circle's key, oldest first. */
  keys: Uint8Array[];
  role: Seat['role'];
  claimSeat(card: SealedRecord): Promise<unknown>;
}

/** What creating and joining share. The keys are saved first, so that no seat is left keyless. */
export async function enterCircle(parts: Connected, entry: Entry): Promise<void> {
  const { clock, newId, keyring, envelopes, identity, circles, sync } = parts;
  const { id, myId, people } = entry.circle;
  const card = identity.card();
  const circle: Circle = {
    ...entry.circle,
    people: { ...people, [myId]: card },
    seats: [{ id: myId, role: entry.role, joinedTs: clock.now(), pausedUntil: null, lostBy: null }],
    subscription: null,
  };

  try {
    await Promise.all(entry.keys.map((key, index) => keyring.add(id, index + 1, key)));
    await entry.claimSeat(envelopes.seal(circle, 'card', newId(), { ...card, isJoining: true }));
  } catch (error) {
    if (!circles.find(id)) await keyring.forget(id);
    throw error;
  }

  if (!circles.find(id)) circles.add(circle);
  await sync.catchUp(id);
}
