import { MINUTE_MS, SECOND_MS } from '@homeport/shared';
import type { Core } from '../core/create-core';
import { formatMoment } from '../words/format';

const FRESH_FOR_MS = 5 * MINUTE_MS;
/** A phone that comes back online sends its backlog in one burst. */
const BURST_MS = 5 * SECOND_MS;
const MAX_SUMMARY_LINES = 30;

interface News {
  /** News replaces earlier news with the same id. */
  id: string;
  memberId: string;
  title: string;
  /** By default, the time. */
  body?: string;
  ts: number;
}

/** Shows news as it happens, and what the phone has missed as one summary. */
export interface PlaceNews {
  report(circleId: string, news: News, isLive: boolean): void;
}

export function createPlaceNews(core: Core): PlaceNews {
  const { clock, stores, events, deadlines, circles, notices } = core;
  const missedOf = stores.perCircle<{ newest: News[]; more: number }>('missed-place-news', {
    newest: [],
    more: 0,
  });
  const burstEnds = deadlines.define('place-news', showMissed);

  function show(circleId: string, { id, memberId, title, body, ts }: News): void {
    notices.show({
      id,
      channel: 'places',
      title,
      body: body ?? formatMoment(ts, clock.now()),
      destination: { screen: 'Member', circleId, id: memberId },
    });
  }

  function showMissed(circleId: string): void {
    const { newest, more } = missedOf(circleId).getState();
    const [latest] = newest;
    if (!latest) return;
    missedOf(circleId).setState({ newest: [], more: 0 });
    if (newest.length === 1) return show(circleId, latest);

    const lines = newest.map(({ ts, title }) => `${formatMoment(ts, clock.now())} · ${title}`);
    notices.show({
      id: `place-summary/${latest.id}`,
      channel: 'places',
      title: `${newest.length + more} place alerts in ${circles.get(circleId).name}`,
      body: [...lines, ...(more > 0 ? [`and ${more} earlier`] : [])].join('\n'),
      destination: { screen: 'Places', circleId },
    });
  }

  events.on('caughtUp', showMissed);

  return {
    report(circleId, news, isLive) {
      const { newest, more } = missedOf(circleId).getState();
      const isFresh = isLive && clock.now() - news.ts < FRESH_FOR_MS;
      if (isFresh && newest.length === 0) return show(circleId, news);

      const all = [news, ...newest.filter(({ id }) => id !== news.id)].sort((a, b) => b.ts - a.ts);
      const dropped = all.splice(MAX_SUMMARY_LINES);
      missedOf(circleId).setState({ newest: all, more: more + dropped.length });
      if (isLive) burstEnds.set(clock.now() + BURST_MS, circleId);
    },
  };
}
