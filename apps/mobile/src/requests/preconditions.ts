import { membersOf } from '../circles/circle';
import type { Core } from '../core/create-core';
import { UserError } from '../core/errors';
import { canLocate } from '../location/access';

export function requireUnpaused({ consent }: Core, circleId: string): void {
  if (!consent.mayShare(circleId)) throw new UserError('Your sharing is paused. Resume it first.');
}

export function requireLocation({ access }: Core): void {
  const { grants } = access.store.getState();
  if (canLocate(grants) && grants.isLocationOn) return;
  throw new UserError("Homeport can't use your location. Turn it on in your phone's settings.");
}

/** Gives the ids of the other members. */
export function requireCompany({ circles }: Core, circleId: string): string[] {
  const others = membersOf(circles.get(circleId)).filter(({ isMe }) => !isMe);
  if (others.length === 0) throw new UserError('No one else is in this circle yet.');
  return others.map(({ id }) => id);
}
