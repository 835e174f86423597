import { nameOf, type Circle } from '../circles/circle';
import { stateAt, type Request } from './request';
import type { RequestKind, RequestState, Spot } from './request-records';

/** The words for a member in a sentence, who may be the reader. */
interface Someone {
  subject: string;
  object: string;
  is: string;
  whose: string;
}

function someone(circle: Circle, memberId: string = ''): Someone {
  if (memberId === circle.myId)
    return { subject: 'You', object: 'you', is: "You're", whose: 'Your' };
  const name = nameOf(circle, memberId);
  return { subject: name, object: name, is: `${name} is`, whose: `${name}'s` };
}

export const KIND_NAMES: Record<RequestKind, string> = {
  pickup: 'Pick me up',
  onmyway: 'On my way',
  walk: 'Walk with me',
  checkin: 'Check-in request',
  checkin_all: 'Check-in request',
  checked_in: 'Check-in',
};

export function spotName(spot: Spot | undefined): string {
  if (!spot) return 'Location unknown';
  return spot.name ?? 'A spot on the map';
}

export function whereLine({ kind, state, spot }: Request): string {
  const isHeadedThere = kind !== 'pickup' && state !== 'arrived';
  return isHeadedThere ? `Destination: ${spotName(spot)}` : spotName(spot);
}

/** One line that says how a request stands, for its card and its notification. */
export function requestTitle(request: Request, circle: Circle, now: number): string {
  const owner = someone(circle, request.fromId);
  const state = stateAt(request, now);
  switch (request.kind) {
    case 'pickup':
      if (state === 'open' && request.updatedTs > request.openedTs) {
        return `${owner.whose} driver can't come`;
      }
      return pickupTitle(state, owner, someone(circle, request.driverId));
    case 'onmyway':
      return endedTitle(state, owner, 'trip') ?? `${owner.is} on the way`;
    case 'walk':
      return endedTitle(state, owner, 'walk') ?? `${owner.is} walking`;
    case 'checkin':
      return `${owner.subject} asked ${someone(circle, request.askedIds[0]).object} to check in`;
    case 'checkin_all':
      return `${owner.subject} asked everyone to check in`;
    case 'checked_in':
      return `${owner.subject} checked in`;
  }
}

function pickupTitle(state: RequestState, owner: Someone, driver: Someone): string {
  if (state === 'accepted') return `${driver.subject} will pick ${owner.object} up`;
  if (state === 'enroute') return `${driver.is} on the way to ${owner.object}`;
  if (state === 'arrived') return `${driver.subject} arrived for ${owner.object}`;
  return endedTitle(state, owner, 'pickup') ?? `${owner.subject} asked for a pickup`;
}

function endedTitle(state: RequestState, owner: Someone, noun: string): string | undefined {
  if (state === 'arrived') return `${owner.subject} arrived`;
  if (state === 'cancelled') return `${owner.whose} ${noun} was canceled`;
  return state === 'expired' ? `${owner.whose} ${noun} timed out` : undefined;
}

const DEEDS: Record<RequestKind, string> = {
  pickup: 'asked for a pickup',
  onmyway: 'shared a trip',
  walk: 'shared a walk',
  checkin: 'asked for a check-in',
  checkin_all: 'asked everyone to check in',
  checked_in: 'checked in',
};

/** For a request so old that the phone has let go of its details. */
export function forgottenTitle(kind: RequestKind, fromId: string, circle: Circle): string {
  return `${someone(circle, fromId).subject} ${DEEDS[kind]}`;
}
