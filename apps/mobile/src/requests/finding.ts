import { MINUTE_MS, repeat, SECOND_MS, type Cancel } from '@homeport/shared';
import type { StoreApi } from 'zustand/vanilla';
import { nameOf } from '../circles/circle';
import type { Core } from '../core/create-core';
import { FIND_RECORD } from './request-records';

const RENEW_EVERY_MS = MINUTE_MS;
/** How long a phone keeps uploading for a finder who has gone quiet. */
const SEARCH_LASTS_MS = 2 * MINUTE_MS;
const LOCATE_EVERY_MS = 2 * SECOND_MS;

/** Until when each member is looking for this phone, by member id. */
type Finders = Record<string, number | undefined>;

export interface Finding {
  findersOf(circleId: string): StoreApi<Finders>;
  /** Keeps both phones' positions fresh, whenever the app is on screen, until it is cancelled. */
  start(circleId: string, memberId: string): Cancel;
}

export function createFinding(core: Core): Finding {
  const { lifecycle } = core.ports;
  let sought: { circleId: string; soughtId: string } | undefined;
  let stopSearch: Cancel | undefined;

  function searchIfWanted(): void {
    if (sought && lifecycle.visibility() !== 'background') {
      stopSearch ??= search(core, sought.circleId, sought.soughtId);
      return;
    }
    stopSearch?.();
    stopSearch = undefined;
  }

  function stop(): void {
    sought = undefined;
    searchIfWanted();
  }

  lifecycle.onChange(searchIfWanted);

  return {
    findersOf: answerFinders(core),
    start(circleId, soughtId) {
      stop();
      sought = { circleId, soughtId };
      searchIfWanted();
      return stop;
    },
  };
}

/** Plain timers will do, because a search lasts only while its screen is showing. */
function search(core: Core, circleId: string, soughtId: string): Cancel {
  const { clock, tasks, circles, records, outbox, tracker } = core;
  let lastId: string | undefined;

  function tell(isOpen: boolean): void {
    if (!circles.find(circleId)) return;
    // Only the latest word counts, so that a spell offline queues no more than one.
    const unsent = outbox.store.getState().items.find(({ id }) => id === lastId);
    if (unsent) outbox.discard(unsent);
    const push = isOpen && (unsent || !lastId) ? 'normal' : undefined;
    lastId = records.send(FIND_RECORD, { circleId, body: { soughtId, isOpen }, push });
  }

  tell(true);
  tasks.run(tracker.locate());
  const stopRenewing = repeat(clock, RENEW_EVERY_MS, () => tell(true));
  const stopLocating = repeat(clock, LOCATE_EVERY_MS, () => tasks.run(tracker.locate()));
  return () => {
    stopRenewing();
    stopLocating();
    tell(false);
  };
}

function answerFinders(core: Core): Finding['findersOf'] {
  const { clock, stores, circles, consent, records, uploads, notices } = core;
  const findersOf = stores.perCircle<Finders>('finders', {});

  function announce(circleId: string, finderId: string): void {
    notices.show({
      id: `find/${finderId}`,
      channel: 'requests',
      title: `${nameOf(circles.get(circleId), finderId)} is looking for you`,
      body: consent.mayShare(circleId)
        ? 'Your location updates every 5 seconds while they use Find.'
        : "Your sharing is paused, so they can't see where you are.",
      destination: { screen: 'Member', circleId, id: finderId },
    });
  }

  records.on(FIND_RECORD, ({ circleId, senderId, ts, body, isLive }) => {
    if (body.soughtId !== circles.get(circleId).myId) return;
    const now = clock.now();
    const untilTs = (isLive ? now : Math.min(ts, now)) + SEARCH_LASTS_MS;
    const finders = findersOf(circleId);

    if (body.isOpen && untilTs > now) {
      if ((finders.getState()[senderId] ?? 0) <= now) announce(circleId, senderId);
      finders.setState({ [senderId]: untilTs });
      uploads.goLive(`find/${senderId}`, { circleId, untilTs });
    } else {
      finders.setState({ [senderId]: undefined });
      uploads.endLive(`find/${senderId}`);
    }
  });

  return findersOf;
}
