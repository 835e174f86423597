import {
  EVENT_OF_RECORD,
  type Appended,
  type CircleEvent,
  type StoredPoint,
} from '@homeport/shared';
import type { Logger } from 'pino';
import type { RosterCache } from './roster-cache';
import type { Sockets } from './sockets';

export interface CircleChange {
  circleId: string;
  isNewKey?: boolean;
  /** A device that has just lost its seat, and hears this one last event. */
  removedDeviceId?: string;
}

/** Tells a circle's connected phones of what has been committed. It never rejects. */
export interface Announcer {
  points(circleId: string, points: StoredPoint[], fromDeviceId: string): Promise<void>;
  record(circleId: string, appended: Appended): Promise<void>;
  /** Call after any change to a circle's seats, key, sharing states or subscription. */
  change(change: CircleChange): Promise<void>;
}

interface AnnouncerParts {
  sockets: Sockets;
  rosters: RosterCache;
  log: Logger;
}

export function createAnnouncer({ sockets, rosters, log }: AnnouncerParts): Announcer {
  async function tellCircle(event: CircleEvent, exceptDeviceId?: string): Promise<void> {
    try {
      const roster = await rosters.get(event.circleId);
      const deviceIds = roster.map((seat) => seat.deviceId).filter((id) => id !== exceptDeviceId);
      sockets.sendToAll(deviceIds, event);
    } catch (error) {
      // We cannot tell who missed the event, so everyone reconnects and catches up.
      log.error({ error }, 'could not announce an event');
      sockets.closeAll();
    }
  }

  return {
    points: (circleId, points, fromDeviceId) =>
      tellCircle({ type: 'location.put', circleId, points }, fromDeviceId),

    record: (circleId, appended) =>
      tellCircle({ type: EVENT_OF_RECORD[appended.record.type], circleId, appended }),

    change({ circleId, isNewKey, removedDeviceId }) {
      rosters.forget(circleId);
      const event: CircleEvent = { type: isNewKey ? 'key.rotated' : 'circle.update', circleId };
      if (removedDeviceId) sockets.sendToAll([removedDeviceId], event);
      return tellCircle(event);
    },
  };
}
