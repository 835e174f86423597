import { MINUTE_MS } from '@homeport/shared';
import { formatDuration, formatMoment } from '../words/format';
import type { Eta } from './eta';
import { isAsk, isFinal, stateAt, type Request } from './request';

const SILENT_AFTER_MS = 2 * MINUTE_MS;

/** Whether the circle has heard of this phone's latest step in a request. */
export type Delivery = 'sent' | 'sending' | 'offline';

interface RequestFacts {
  request: Request;
  delivery: Delivery;
  eta?: Eta;
  /** The time of the traveller's latest point. */
  seenTs?: number;
  now: number;
}

export interface RequestStatus {
  text: string;
  tone: 'action' | 'secondary' | 'caution';
}

/** The live line of a card: an ETA, who has answered, or why there is no news. */
export function requestStatus(facts: RequestFacts): RequestStatus {
  const { request, delivery, eta, seenTs = 0, now } = facts;
  const state = stateAt(request, now);
  if (delivery === 'sending') return { text: 'Sending…', tone: 'secondary' };
  if (delivery === 'offline') return { text: "Not sent yet. We'll keep trying.", tone: 'caution' };
  if (isAsk(request)) return askStatus(request, now);
  if (isFinal(state)) {
    const endedTs = state === 'expired' ? request.expiresTs : request.updatedTs;
    return { text: formatMoment(endedTs, now), tone: 'secondary' };
  }
  if (state === 'open') return { text: 'Waiting for a driver', tone: 'action' };

  const silentMs = now - Math.max(seenTs, request.updatedTs);
  if (silentMs > SILENT_AFTER_MS) {
    return { text: `No update for ${Math.floor(silentMs / MINUTE_MS)} min`, tone: 'caution' };
  }
  if (!eta || now - seenTs > SILENT_AFTER_MS) return { text: 'No estimate yet', tone: 'secondary' };
  return { text: `About ${formatDuration(eta.minutes * MINUTE_MS)} away`, tone: 'action' };
}

function askStatus(ask: Request, now: number): RequestStatus {
  const answered = ask.askedIds.filter((memberId) => ask.answers[memberId]).length;
  const count = `${answered} of ${ask.askedIds.length} answered`;
  const isToOne = ask.kind === 'checkin';
  switch (stateAt(ask, now)) {
    case 'arrived':
      return { text: isToOne && answered === 1 ? 'Answered' : count, tone: 'secondary' };
    case 'cancelled':
      return { text: 'Canceled', tone: 'secondary' };
    case 'expired':
      return { text: `Expired · ${isToOne ? 'no answer' : count}`, tone: 'secondary' };
    default:
      return { text: isToOne ? 'Waiting for an answer' : count, tone: 'action' };
  }
}
