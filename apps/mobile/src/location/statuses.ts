import { derivedId } from '@homeport/crypto';
import { HOUR_MS, Timestamp } from '@homeport/shared';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { nameOf } from '../circles/circle';
import type { Core } from '../core/create-core';
import type { Grants } from '../ports/permissions';
import { recordKind } from '../ws/record-kind';
import { canLocate } from './access';
import { hasRecovered, isLowBattery } from './battery';
import type { Fix } from './fix-filter';

const LocationAccess = z.enum(['always', 'whileOpen', 'off']);
export type LocationAccess = z.infer<typeof LocationAccess>;

const ACCESS_RECORD = recordKind('status', z.object({ locationAccess: LocationAccess }));
const BATTERY_RECORD = recordKind('status', z.object({ battery: z.number(), ts: Timestamp }));

/** Tells the circle why this phone may go quiet, and hears the same from the others. */
export interface Statuses {
  /** By member id. */
  storeOf(circleId: string): StoreApi<Record<string, LocationAccess | undefined>>;
}

interface Told {
  locationAccess: LocationAccess;
  isLowBattery: boolean;
}

function locationAccessOf(grants: Grants): LocationAccess {
  if (!grants.isLocationOn || !canLocate(grants)) return 'off';
  return grants.location === 'always' ? 'always' : 'whileOpen';
}

export function createStatuses(core: Core): Statuses {
  const { ports, clock, stores, events, circles, consent, records, access, notices } = core;
  const storeOf = stores.perCircle<Record<string, LocationAccess | undefined>>('statuses', {});
  const toldOf = stores.perCircle<Told>('told', { locationAccess: 'always', isLowBattery: false });

  function tellAccess(): void {
    if (!access.setup.getState().isDone) return;
    const locationAccess = locationAccessOf(access.store.getState().grants);
    for (const { id: circleId, myId } of circles.all()) {
      if (toldOf(circleId).getState().locationAccess === locationAccess) continue;
      const subject = { id: derivedId(ports.primitives, 'access', myId), effect: 'set' } as const;
      records.send(ACCESS_RECORD, { circleId, body: { locationAccess }, subject });
      toldOf(circleId).setState({ locationAccess });
    }
  }

  function tellBattery({ battery, ts }: Fix): void {
    for (const { id: circleId } of circles.all()) {
      const told = toldOf(circleId);
      if (told.getState().isLowBattery) {
        if (hasRecovered(battery)) told.setState({ isLowBattery: false });
      } else if (battery !== null && isLowBattery(battery) && consent.mayShare(circleId, ts)) {
        records.send(BATTERY_RECORD, { circleId, body: { battery, ts }, push: 'normal' });
        told.setState({ isLowBattery: true });
      }
    }
  }

  records.on(ACCESS_RECORD, ({ circleId, senderId, body }) =>
    storeOf(circleId).setState({ [senderId]: body.locationAccess }),
  );

  records.on(BATTERY_RECORD, ({ circleId, senderId, body, isMine }) => {
    if (isMine || clock.now() - body.ts > HOUR_MS) return;
    notices.show({
      id: `battery/${senderId}`,
      channel: 'circle',
      title: `${nameOf(circles.get(circleId), senderId)}'s battery is at ${Math.round(body.battery)}%`,
      body: 'Their location may stop updating soon.',
      destination: { screen: 'Member', circleId, id: senderId },
    });
  });

  access.store.subscribe(tellAccess);
  access.setup.subscribe(tellAccess);
  events.on('caughtUp', tellAccess);
  events.on('fix', tellBattery);
  return { storeOf };
}
