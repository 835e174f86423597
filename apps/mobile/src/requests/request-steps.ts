import { HOUR_MS, MINUTE_MS } from '@homeport/shared';
import { isActive, isAsk, isFinal, owesAnswer, takesPart, type Request } from './request';
import type { Change, Opening } from './request-records';

const ASK_LASTS_MS = 30 * MINUTE_MS;
const UNANSWERED_PICKUP_LASTS_MS = HOUR_MS;
const JOURNEY_LASTS_MS = 2 * HOUR_MS;

export interface Step<Body = Opening | Change> {
  id: string;
  senderId: string;
  /** The server's time, so that every phone agrees on when a request expires. */
  ts: number;
  body: Body;
}

/** Every phone applies the same steps in the same order, and so ends up with the same requests. */
export function withStep(requests: Request[], step: Step): Request[] {
  const body = { ...step.body, ts: Math.min(step.body.ts, step.ts) };
  if ('requestId' in body) {
    return requests.map((request) =>
      request.id === body.requestId ? changed(request, { ...step, body }) : request,
    );
  }
  const opening = { ...step, body };
  return [...requests.map((request) => answered(request, opening)), opened(opening)];
}

/** For a member who has left the circle or been removed from it. */
export function withoutMember(request: Request, memberId: string, ts: number): Request {
  if (!isActive(request, ts)) return request;
  if (request.fromId === memberId) return { ...request, state: 'cancelled', updatedTs: ts };
  if (request.driverId === memberId) return reopened(request, ts);
  if (!isAsk(request)) return request;
  return settled({ ...request, askedIds: request.askedIds.filter((id) => id !== memberId) }, ts);
}

function opened({ id, senderId: fromId, ts, body }: Step<Opening>): Request {
  const times = { openedTs: body.ts, updatedTs: body.ts };
  const blank = { id, kind: body.kind, fromId, ...times, askedIds: [], answers: {} };
  switch (body.kind) {
    case 'pickup':
      return {
        ...blank,
        spot: body.spot,
        state: 'open',
        expiresTs: ts + UNANSWERED_PICKUP_LASTS_MS,
      };
    case 'onmyway':
    case 'walk':
      return { ...blank, spot: body.spot, state: 'enroute', expiresTs: ts + JOURNEY_LASTS_MS };
    case 'checkin':
    case 'checkin_all':
      return { ...blank, askedIds: body.askedIds, state: 'open', expiresTs: ts + ASK_LASTS_MS };
    case 'checked_in':
      return { ...blank, spot: body.spot, state: 'arrived', expiresTs: ts };
  }
}

function answered(request: Request, { senderId, body }: Step<Opening>): Request {
  if (body.kind !== 'checked_in' || !body.answeredIds.includes(request.id)) return request;
  if (!owesAnswer(request, senderId)) return request;
  const answers = { ...request.answers, [senderId]: { ts: body.ts, spot: body.spot } };
  return settled({ ...request, answers }, body.ts);
}

function settled(ask: Request, ts: number): Request {
  if (ask.askedIds.some((memberId) => owesAnswer(ask, memberId))) return ask;
  return { ...ask, state: 'arrived', updatedTs: ts };
}

function reopened(pickup: Request, ts: number): Request {
  const expiresTs = ts + UNANSWERED_PICKUP_LASTS_MS;
  return { ...pickup, state: 'open', driverId: undefined, updatedTs: ts, expiresTs };
}

function changed(request: Request, step: Step<Change>): Request {
  if (isFinal(request.state) || !isAllowed(request, step)) return request;
  const { state, ts: updatedTs } = step.body;
  if (state === 'open') return reopened(request, step.ts);
  if (state !== 'accepted') return { ...request, state, updatedTs };
  const expiresTs = step.ts + JOURNEY_LASTS_MS;
  return { ...request, state, updatedTs, expiresTs, driverId: step.senderId };
}

function isAllowed(request: Request, { senderId, ts, body }: Step<Change>): boolean {
  const isOwner = senderId === request.fromId;
  const isDriver = senderId === request.driverId;
  const needsDriver = request.kind === 'pickup' && request.state === 'open';
  switch (body.state) {
    case 'accepted':
      return needsDriver && !isOwner && isActive(request, ts);
    case 'open':
      return isDriver && isActive(request, ts);
    case 'enroute':
      return isDriver && request.state === 'accepted';
    case 'arrived':
      return takesPart(request, senderId);
    case 'cancelled':
      return isOwner;
    case 'expired':
      // An owner who was offline may not know that a driver has since given it more time.
      return isOwner && ts >= request.expiresTs;
  }
}
