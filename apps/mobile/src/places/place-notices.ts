import { nameOf } from '../circles/circle';
import type { Core } from '../core/create-core';
import type { LateList } from './late-list';
import { isAnnounced, PLACE_RECORD } from './place';
import type { PlaceNews } from './place-news';
import { PLACE_EVENT_RECORD } from './place-records';
import type { Places } from './places';

/** Tells this phone's owner of the others' comings and goings, and of their changes to places. */
export function announcePlaces(
  core: Core,
  { places, lateList, news }: { places: Places; lateList: LateList; news: PlaceNews },
): void {
  const { circles, records, notices } = core;

  records.on(PLACE_EVENT_RECORD, ({ circleId, id, senderId, ts, body, isMine, isLive }) => {
    const place = places.find(circleId, body.placeId);
    if (isMine || !place || !isAnnounced(place, body)) return;
    // The late alert's follow-up tells of this arrival.
    if (body.type === 'arrive' && lateList.concerning(circleId, senderId, body)?.isOpen) return;
    const name = nameOf(circles.get(circleId), senderId);
    const title = `${name} ${body.type === 'arrive' ? 'arrived at' : 'left'} ${place.name}`;
    const event = { id: `place-event/${id}`, memberId: senderId, title, ts: Math.min(body.ts, ts) };
    news.report(circleId, event, isLive);
  });

  records.on(PLACE_RECORD, ({ circleId, senderId, body, isMine, isFromBeforeJoining }) => {
    if (isMine || isFromBeforeJoining) return;
    const circle = circles.get(circleId);
    notices.show({
      id: `place/${body.place.id}`,
      channel: 'circle',
      title: `${nameOf(circle, senderId)} ${body.change} ${body.place.name}`,
      body: `See the places of ${circle.name}.`,
      destination: { screen: 'Places', circleId },
    });
  });
}
