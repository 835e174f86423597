import { HOUR_MS } from '@homeport/shared';
import type { Core } from '../core/create-core';
import { UserError } from '../core/errors';
import type { Notice } from '../ports/notifier';
import { formatMoment } from '../words/format';
import type { CheckIns } from './check-ins';
import { isActive, isAsk, owesAnswer, takesPart, type Request } from './request';
import type { RequestLog } from './request-log';
import { requestTitle, whereLine } from './request-words';

const NEWS_FOR_MS = HOUR_MS;
const CHECK_IN_ACTION = { id: 'check-in', title: 'Check in' };

function noticeIdOf({ id }: Request): string {
  return `request/${id}`;
}

/** Keeps one notification for each request up to date. None of them waits for a drive to end. */
export function announceRequests(core: Core, log: RequestLog, checkIns: CheckIns): void {
  const { clock, circles, consent, notices } = core;

  function show(circleId: string, request: Request, extras?: Partial<Notice>): void {
    const now = clock.now();
    notices.show({
      id: noticeIdOf(request),
      channel: 'requests',
      title: requestTitle(request, circles.get(circleId), now),
      body: `${whereLine(request)} · ${formatMoment(request.updatedTs, now)}`,
      destination: { screen: 'Request', circleId, id: request.id },
      ...extras,
    });
  }

  function showAsk(circleId: string, ask: Request): void {
    if (consent.mayShare(circleId)) {
      show(circleId, ask, { body: 'One tap sends where you are.', actions: [CHECK_IN_ACTION] });
    } else {
      show(circleId, ask, { body: 'Your sharing is paused, so nothing has been sent.' });
    }
  }

  function isNews(circleId: string, request: Request): boolean {
    const isLive = isActive(request, clock.now());
    if (isAsk(request)) return isLive && owesAnswer(request, circles.get(circleId).myId);
    return isLive || clock.now() - request.updatedTs < NEWS_FOR_MS;
  }

  log.events.on('logged', (circleId, request, senderId) => {
    // Each phone announces an expiry by its own clock, in case the owner's is dead.
    if (request.state === 'expired') return;
    const isMine = senderId === circles.get(circleId).myId;
    if (isMine || !isNews(circleId, request)) notices.cancel(noticeIdOf(request));
    else if (!isAsk(request)) show(circleId, request);
    else if (senderId === request.fromId) showAsk(circleId, request);
  });

  log.events.on('expired', (circleId, request) => {
    // The whole circle follows a walk, and has to know that no one is watching over it any more.
    const concernsMe = request.kind === 'walk' || takesPart(request, circles.get(circleId).myId);
    if (concernsMe && !isAsk(request))
      show(circleId, request, { body: 'Live updates have ended.' });
    else notices.cancel(noticeIdOf(request));
  });

  notices.onAction(CHECK_IN_ACTION.id, async ({ circleId }) => {
    if (!circleId || !circles.find(circleId)) return;
    try {
      await checkIns.checkIn(circleId);
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      notices.show({
        id: 'check-in-failed',
        channel: 'requests',
        title: "You haven't checked in",
        body: error.message,
        destination: { screen: 'CheckIn', circleId },
      });
    }
  });
}
