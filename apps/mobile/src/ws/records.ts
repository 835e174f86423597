import type { AwaitedArrival, PushPriority, Subject } from '@homeport/shared';
import type { Base } from '../core/base';
import { checked } from '../core/checked';
import type { Inbox } from './inbox';
import type { Outbox } from './outbox';
import type { RecordKind } from './record-kind';

interface Outgoing<Body> {
  circleId: string;
  body: Body;
  /** Random unless given. The server keeps only the first record with an id. */
  id?: string;
  subject?: Subject;
  push?: PushPriority;
  isFromPause?: boolean;
}

interface HeldAlert {
  circleId: string;
  id: string;
  dueTs: number;
  arrival?: AwaitedArrival;
}

/** How a feature talks to its circle. Whatever it sends is saved first, and works offline. */
export interface Records {
  /** Gives the record's id. */
  send<Body>(kind: RecordKind<Body>, record: Outgoing<Body>): string;
  on: Inbox['on'];
  /**
   * Leaves an alert with the server, to go out at `dueTs`. Holding the same id again replaces it,
   * and sending an alert with that id releases it at once.
   */
  hold<Body>(kind: RecordKind<Body>, alert: HeldAlert & { body: Body }): void;
  cancelHold(alert: HeldAlert): void;
}

export function createRecords({ newId }: Base, inbox: Inbox, outbox: Outbox): Records {
  return {
    send(kind, { id = newId(), body, ...rest }) {
      outbox.add({ ...rest, kind: 'record', id, type: kind.type, body: checked(kind.body, body) });
      return id;
    },
    on: inbox.on,
    hold: (kind, { body, ...rest }) =>
      outbox.add({ ...rest, kind: 'hold', body: checked(kind.body, body) }),
    cancelHold: (alert) => outbox.add({ ...alert, kind: 'cancelHold' }),
  };
}
