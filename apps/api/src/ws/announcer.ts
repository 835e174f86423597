import {
  EVENT_OF_RECORD,
  sharingStateOf,
  type CircleEvent,
  type Clock,
  type StoredPoint,
} from '@homeport/shared';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import type { ChangeNews, News, PointIds } from '../db/news';
import { readPointsById } from '../db/point-reads';
import type { RosterCache } from './roster-cache';
import type { Sockets } from './sockets';

/** Tells the phones on this instance of what has been committed. It never rejects. */
export interface Announcer {
  /** For points that this instance has stored, and so need not read back. */
  points(circleId: string, memberId: string, points: StoredPoint[]): Promise<void>;
  news(news: News): Promise<void>;
}

interface AnnouncerParts {
  db: Database;
  clock: Clock;
  log: Logger;
  instanceId: string;
  sockets: Sockets;
  rosters: RosterCache;
}

export function createAnnouncer(parts: AnnouncerParts): Announcer {
  /** We cannot tell who missed the event, so everyone reconnects and catches up. */
  function giveUp(error: unknown): void {
    parts.log.error({ error }, 'could not announce an event');
    parts.sockets.closeAll();
  }

  return {
    points: (circleId, memberId, points) =>
      tellPoints(parts, circleId, memberId, points).catch(giveUp),
    news: (news) => tellNews(parts, news).catch(giveUp),
  };
}

async function tellNews(parts: AnnouncerParts, news: News): Promise<void> {
  switch (news.kind) {
    case 'record': {
      const { circleId, appended } = news;
      return tellCircle(parts, { type: EVENT_OF_RECORD[appended.record.type], circleId, appended });
    }
    case 'change':
      return tellChange(parts, news);
    case 'points':
      if (news.instanceId !== parts.instanceId) await tellPointsOfOthers(parts, news.batches);
  }
}

async function tellCircle({ rosters, sockets }: AnnouncerParts, event: CircleEvent): Promise<void> {
  const deviceIds = (await rosters.get(event.circleId)).map((seat) => seat.deviceId);
  sockets.sendToAll(deviceIds, event);
}

function tellChange(
  parts: AnnouncerParts,
  { circleId, isNewKey, removedDeviceId }: ChangeNews,
): Promise<void> {
  parts.rosters.forget(circleId);
  const event: CircleEvent = { type: isNewKey ? 'key.rotated' : 'circle.update', circleId };
  if (removedDeviceId) parts.sockets.sendToAll([removedDeviceId], event);
  return tellCircle(parts, event);
}

/** The devices that may see a member's points: none, if they have paused or left meanwhile. */
async function watchersOf(
  { rosters, clock }: AnnouncerParts,
  circleId: string,
  memberId: string,
): Promise<string[]> {
  const roster = await rosters.get(circleId);
  const sender = roster.find((seat) => seat.id === memberId);
  if (!sender || sharingStateOf(sender, clock.now()) === 'paused') return [];
  return roster.filter((seat) => seat !== sender).map((seat) => seat.deviceId);
}

async function tellPoints(
  parts: AnnouncerParts,
  circleId: string,
  memberId: string,
  points: StoredPoint[],
): Promise<void> {
  if (points.length === 0) return;
  const watchers = await watchersOf(parts, circleId, memberId);
  parts.sockets.sendToAll(watchers, { type: 'location.put', circleId, points });
}

async function tellPointsOfOthers(parts: AnnouncerParts, batches: PointIds[]): Promise<void> {
  const watched: PointIds[] = [];
  for (const batch of batches) {
    const watchers = await watchersOf(parts, batch.circleId, batch.memberId);
    if (watchers.some(parts.sockets.has)) watched.push(batch);
  }
  if (watched.length === 0) return;

  const stored = await readPointsById(parts.db, watched);
  for (const { circleId, memberId, ids } of watched) {
    const points = ids.flatMap((id) => stored.get(memberId + id) ?? []);
    await tellPoints(parts, circleId, memberId, points);
  }
}
