import { Id, PublicKeys, Timestamp, type Seat, type Subscription } from '@homeport/shared';
import { z } from 'zod';
import { Profile } from './profile';

export const Card = z.object({ keys: PublicKeys, profile: Profile });
export type Card = z.infer<typeof Card>;

const Person = Card.extend({
  /** Set once they have left. Their keys then vouch only for what they wrote up to this version. */
  lastKeyVersion: z.int().optional(),
});
export type Person = z.infer<typeof Person>;

/** Who is in a circle by the word of its members. The server has no say in it. */
export const Trust = z.object({
  keyVersion: z.int().min(1),
  /** The last card or rotation applied. */
  trustTs: Timestamp,
  people: z.record(Id, Person),
});
export type Trust = z.infer<typeof Trust>;

export interface Circle extends Trust {
  id: string;
  /** This phone's member id. It differs from circle to circle. */
  myId: string;
  name: string;
  seats: Seat[];
  subscription: Subscription | null;
}

export interface Member extends Seat, Profile {
  isMe: boolean;
}

/** Those with both a seat on the server and a card that we trust, earliest joiner first. */
export function membersOf(circle: Circle): Member[] {
  return circle.seats.flatMap((seat) => {
    const person = circle.people[seat.id];
    if (!person || person.lastKeyVersion !== undefined) return [];
    return [{ ...seat, ...person.profile, isMe: seat.id === circle.myId }];
  });
}

export function memberOf(circle: Circle, memberId: string): Member | undefined {
  return membersOf(circle).find((member) => member.id === memberId);
}

export function seatOf(circle: Circle, memberId: string): Seat | undefined {
  return circle.seats.find((seat) => seat.id === memberId);
}

/** Former members keep their names, for what they wrote. */
export function nameOf(circle: Circle, memberId: string): string {
  return circle.people[memberId]?.profile.name ?? 'Someone';
}

export function isMyPhoneLost(circle: Circle): boolean {
  return Boolean(seatOf(circle, circle.myId)?.lostBy);
}
