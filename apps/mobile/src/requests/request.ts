import type { RequestKind, RequestState, Spot } from './request-records';

export interface Answer {
  ts: number;
  spot: Spot;
}

/** A check-in, and an ask that everyone has answered, are in the state `arrived`. */
export interface Request {
  id: string;
  kind: RequestKind;
  fromId: string;
  /** What the log says. Read it through `stateAt`, since a dead phone reports no expiry. */
  state: RequestState;
  openedTs: number;
  updatedTs: number;
  expiresTs: number;
  /** The destination, or where the member was on checking in or asking to be picked up. */
  spot?: Spot;
  driverId?: string;
  askedIds: string[];
  /** By member id. */
  answers: Record<string, Answer | undefined>;
}

export function isFinal(state: RequestState): boolean {
  return state === 'arrived' || state === 'cancelled' || state === 'expired';
}

export function stateAt({ state, expiresTs }: Request, now: number): RequestState {
  return !isFinal(state) && now >= expiresTs ? 'expired' : state;
}

export function isActive(request: Request, now: number): boolean {
  return !isFinal(stateAt(request, now));
}

export function isAsk({ kind }: Request): boolean {
  return kind === 'checkin' || kind === 'checkin_all';
}

/** Whether someone is, or is to be, on the way somewhere. */
export function isJourney({ kind }: Pick<Request, 'kind'>): boolean {
  return kind === 'pickup' || kind === 'onmyway' || kind === 'walk';
}

/** The member whose arrival the others are waiting for. */
export function travellerOf(request: Request): string | undefined {
  if (!isJourney(request)) return undefined;
  return request.kind === 'pickup' ? request.driverId : request.fromId;
}

export function takesPart({ fromId, driverId }: Request, memberId: string): boolean {
  return memberId === fromId || memberId === driverId;
}

export function owesAnswer({ askedIds, answers }: Request, memberId: string): boolean {
  return askedIds.includes(memberId) && !answers[memberId];
}

/** For the map. An ask between two other people is none of this member's business there. */
export function mostPressingFirst(active: Request[], myId: string): Request[] {
  function urgency(request: Request): number {
    if (request.kind === 'pickup' && !request.driverId) return 5;
    if (owesAnswer(request, myId)) return 4;
    if (isJourney(request)) return takesPart(request, myId) ? 3 : 2;
    return request.fromId === myId ? 1 : 0;
  }
  return active.filter((request) => urgency(request) > 0).sort((a, b) => urgency(b) - urgency(a));
}

export type Move = 'checkIn' | 'acceptPickup' | 'setOff' | 'arrive';

/** What a member can do to take an active request forward. */
export function nextMove(request: Request, memberId: string): Move | undefined {
  if (isAsk(request)) return owesAnswer(request, memberId) ? 'checkIn' : undefined;
  if (request.state === 'open') return memberId === request.fromId ? undefined : 'acceptPickup';
  if (request.state === 'accepted' && memberId === request.driverId) return 'setOff';
  return takesPart(request, memberId) ? 'arrive' : undefined;
}
