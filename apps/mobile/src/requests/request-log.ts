import type { PushPriority, Subject } from '@homeport/shared';
import { createNanoEvents, type Emitter } from 'nanoevents';
import type { StoreApi } from 'zustand/vanilla';
import { ROTATION_RECORD } from '../circles/circle-records';
import type { Rotation } from '../circles/rotation';
import type { Core } from '../core/create-core';
import type { Received } from '../ws/record-kind';
import { isActive, isFinal, isJourney, type Request } from './request';
import {
  CHANGE_RECORD,
  OPENING_RECORD,
  type Change,
  type Opening,
  type RequestKind,
  type RequestState,
} from './request-records';
import { withoutMember, withStep, type Step } from './request-steps';

/** Ended requests are forgotten once this many newer ones have begun. */
const REQUESTS_KEPT = 50;

interface RequestsState {
  /** What the circle's log says, oldest first. */
  agreed: Request[];
  /** This phone's steps that have not come back in the log yet. */
  pending: Step[];
  /** Both together. */
  requests: Request[];
}

interface LogListeners {
  changed(circleId: string): void;
  /** A step in the log, or its sender's leaving the circle, has opened or changed this request. */
  logged(circleId: string, request: Request, senderId: string): void;
  /** Its time has run out, by this phone's clock. */
  expired(circleId: string, request: Request): void;
}

/** A circle's requests. This phone's own steps show at once, online or not. */
export interface RequestLog {
  storeOf(circleId: string): StoreApi<RequestsState>;
  events: Emitter<LogListeners>;
  all(circleId: string): Request[];
  active(circleId: string): Request[];
  /** Gives the request's id. */
  open(circleId: string, opening: Opening): string;
  change(circleId: string, request: Request, state: RequestState): void;
  /** Keeps a request from leaving the phone, if it has not left yet. */
  takeBack(circleId: string, requestId: string): void;
}

export function requestIdOf({ id, body }: Step): string {
  return 'requestId' in body ? body.requestId : id;
}

/** What asks something of the others has to wake their phones. What only tells them need not. */
function pushFor(kind: RequestKind): PushPriority {
  return kind === 'onmyway' || kind === 'checked_in' ? 'normal' : 'high';
}

export function createRequestLog(core: Core): RequestLog {
  const { clock, stores, newId, circles, records, outbox } = core;
  const events = createNanoEvents<LogListeners>();
  const storeOf = stores.perCircle<RequestsState>('requests', {
    agreed: [],
    pending: [],
    requests: [],
  });
  const stateOf = (circleId: string): RequestsState => storeOf(circleId).getState();

  function save(circleId: string, change: Partial<RequestsState>): void {
    const { agreed: everything, pending } = { ...stateOf(circleId), ...change };
    const agreed = everything.filter(
      (request, index) =>
        index >= everything.length - REQUESTS_KEPT || isActive(request, clock.now()),
    );
    storeOf(circleId).setState({ agreed, pending, requests: pending.reduce(withStep, agreed) });
    events.emit('changed', circleId);
  }

  function addPending(circleId: string, id: string, body: Opening | Change): void {
    const step = { id, senderId: circles.get(circleId).myId, ts: clock.now(), body };
    save(circleId, { pending: [...stateOf(circleId).pending, step] });
  }

  function pendingBut(circleId: string, stepId: string): Step[] {
    return stateOf(circleId).pending.filter(({ id }) => id !== stepId);
  }

  function dropPending(circleId: string, stepId: string): void {
    const pending = pendingBut(circleId, stepId);
    if (pending.length < stateOf(circleId).pending.length) save(circleId, { pending });
  }

  function takeBack(circleId: string, requestId: string): void {
    const unsent = outbox.store.getState().items.find(({ id }) => id === requestId);
    if (!unsent) return;
    outbox.discard(unsent);
    dropPending(circleId, requestId);
  }

  function tellOfChanges(circleId: string, before: Request[], senderId: string): void {
    for (const request of stateOf(circleId).agreed) {
      if (!before.includes(request)) events.emit('logged', circleId, request, senderId);
    }
  }

  function take(step: Received<Opening | Change>): void {
    const { circleId, senderId, isFromBeforeJoining } = step;
    const before = stateOf(circleId).agreed;
    save(circleId, { agreed: withStep(before, step), pending: pendingBut(circleId, step.id) });
    if (!isFromBeforeJoining) tellOfChanges(circleId, before, senderId);
  }

  function takeDepartures({ circleId, ts, body, isFromBeforeJoining }: Received<Rotation>): void {
    for (const goneId of body.removedId ? [body.removedId, ...body.leftIds] : body.leftIds) {
      const before = stateOf(circleId).agreed;
      save(circleId, { agreed: before.map((request) => withoutMember(request, goneId, ts)) });
      if (!isFromBeforeJoining) tellOfChanges(circleId, before, goneId);
    }
  }

  records.on(OPENING_RECORD, take);
  records.on(CHANGE_RECORD, take);
  records.on(ROTATION_RECORD, takeDepartures);
  outbox.store.subscribe(({ items }) => {
    for (const { id, circleId, refusal } of items)
      if (refusal && circleId) dropPending(circleId, id);
  });

  return {
    storeOf,
    events,
    takeBack,
    all: (circleId) => stateOf(circleId).requests,
    active: (circleId) =>
      stateOf(circleId).requests.filter((request) => isActive(request, clock.now())),

    open(circleId, body) {
      const id = newId();
      // Only a journey concerns someone who joins while it lasts.
      const subject: Subject | undefined = isJourney(body) ? { id, effect: 'set' } : undefined;
      records.send(OPENING_RECORD, { circleId, id, body, subject, push: pushFor(body.kind) });
      addPending(circleId, id, body);
      return id;
    },

    change(circleId, { id: requestId, kind }, state) {
      // The change goes out all the same, in case the server has the opening but has not said so.
      if (state === 'cancelled' || state === 'expired') takeBack(circleId, requestId);
      const body = { requestId, state, ts: clock.now() };
      const subject: Subject = { id: requestId, effect: isFinal(state) ? 'close' : 'note' };
      const push = kind === 'pickup' && state !== 'expired' ? 'high' : 'normal';
      addPending(circleId, records.send(CHANGE_RECORD, { circleId, body, subject, push }), body);
    },
  };
}
