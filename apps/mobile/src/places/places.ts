import { Refusal, type LatLon } from '@homeport/shared';
import type { StoreApi } from 'zustand/vanilla';
import { checked } from '../core/checked';
import type { Core } from '../core/create-core';
import type { OutboxItem } from '../ws/outbox-item';
import { nearestAround, Place, PLACE_RECORD, withEdit, type PlaceEdit } from './place';

interface PlacesState {
  /** What the circle's log says. */
  agreed: Place[];
  /** This phone's edits that have not come back in the log yet. */
  pending: (PlaceEdit & { recordId: string })[];
  /** Both together, by name. */
  places: Place[];
}

/** A circle's saved places. An edit shows on this phone at once, online or not. */
export interface Places {
  storeOf(circleId: string): StoreApi<PlacesState>;
  list(circleId: string): Place[];
  find(circleId: string, placeId: string): Place | undefined;
  placeAt(circleId: string, at: LatLon): Place | undefined;
  hasRoom(circleId: string): boolean;
  /** Adds the place, or changes the one with its id. */
  save(circleId: string, place: Place): void;
  remove(circleId: string, placeId: string): void;
  onChange(listener: (circleId: string) => void): void;
}

export function createPlaces({ stores, circles, records, outbox }: Core): Places {
  const storeOf = stores.perCircle<PlacesState>('places', { agreed: [], pending: [], places: [] });
  const listeners: ((circleId: string) => void)[] = [];
  const list = (circleId: string): Place[] => storeOf(circleId).getState().places;

  function find(circleId: string, placeId: string): Place | undefined {
    return list(circleId).find(({ id }) => id === placeId);
  }

  function hasRoom(circleId: string): boolean {
    return list(circleId).length < circles.limits(circleId).places;
  }

  function update(circleId: string, agreed: Place[], pending: PlacesState['pending']): void {
    storeOf(circleId).setState({ agreed, pending, places: pending.reduce(withEdit, agreed) });
    for (const listener of listeners) listener(circleId);
  }

  function send(circleId: string, edit: PlaceEdit): void {
    const effect = edit.change === 'removed' ? 'close' : 'set';
    const subject = { id: edit.place.id, effect } as const;
    const recordId = records.send(PLACE_RECORD, { circleId, body: edit, subject, push: 'normal' });
    const { agreed, pending } = storeOf(circleId).getState();
    update(circleId, agreed, [...pending, { ...edit, recordId }]);
  }

  function undoIfRefused({ id, circleId, refusal }: OutboxItem): void {
    if (!refusal || !circleId) return;
    const { agreed, pending } = storeOf(circleId).getState();
    const others = pending.filter(({ recordId }) => recordId !== id);
    if (others.length < pending.length) update(circleId, agreed, others);
  }

  records.on(PLACE_RECORD, ({ circleId, id, body }) => {
    const { agreed, pending } = storeOf(circleId).getState();
    const others = pending.filter(({ recordId }) => recordId !== id);
    update(circleId, withEdit(agreed, body), others);
  });
  outbox.store.subscribe(({ items }) => items.forEach(undoIfRefused));

  return {
    storeOf,
    list,
    find,
    hasRoom,
    placeAt: (circleId, at) => nearestAround(list(circleId), at),
    onChange: (listener) => listeners.push(listener),

    save(circleId, place) {
      const isNew = !find(circleId, place.id);
      if (isNew && !hasRoom(circleId)) throw new Refusal('too_many_places');
      send(circleId, { change: isNew ? 'added' : 'changed', place: checked(Place, place) });
    },

    remove(circleId, placeId) {
      const place = find(circleId, placeId);
      if (place) send(circleId, { change: 'removed', place });
    },
  };
}
