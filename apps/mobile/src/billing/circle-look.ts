import { derivedId } from '@homeport/crypto';
import { Refusal } from '@homeport/shared';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Core } from '../core/create-core';
import { recordKind } from '../ws/record-kind';

export const CircleColor = z.enum(['harbor', 'forest', 'indigo', 'plum', 'graphite']);
export type CircleColor = z.infer<typeof CircleColor>;

export const MapStyle = z.enum(['standard', 'chart', 'meadow', 'mono']);
export type MapStyle = z.infer<typeof MapStyle>;

const Look = z.object({ color: CircleColor, mapStyle: MapStyle });
export type Look = z.infer<typeof Look>;

export const STANDARD_LOOK: Look = { color: 'harbor', mapStyle: 'standard' };

const LOOK_RECORD = recordKind('settings', z.object({ look: Look }));

/** The colour and map style that everyone in a circle sees. */
export interface Looks {
  /** What each circle last chose, by its id. A choice outlasts the subscription. */
  store: StoreApi<Record<string, Look | undefined>>;
  /** The standard look, unless the circle has a subscription. */
  inUse(circleId: string): Look;
  choose(circleId: string, look: Look): void;
}

export function createLooks({ ports, stores, events, circles, records }: Core): Looks {
  const store = stores.saved<Record<string, Look | undefined>>('looks', {});
  const isUnlocked = (circleId: string): boolean => circles.limits(circleId).customLook;

  records.on(LOOK_RECORD, ({ circleId, body }) => store.setState({ [circleId]: body.look }));
  events.on('circleForgotten', (circleId) => store.setState({ [circleId]: undefined }));

  return {
    store,
    inUse: (circleId) => (isUnlocked(circleId) && store.getState()[circleId]) || STANDARD_LOOK,

    choose(circleId, look) {
      if (!isUnlocked(circleId)) throw new Refusal('needs_subscription');
      records.send(LOOK_RECORD, {
        circleId,
        body: { look },
        subject: { id: derivedId(ports.primitives, 'circle look'), effect: 'set' },
      });
      store.setState({ [circleId]: look });
    },
  };
}
