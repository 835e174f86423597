import type { Emitter } from 'nanoevents';
import type { Fix } from '../location/fix-filter';
import type { Position } from '../location/point';
import type { OutboxItem } from '../ws/outbox-item';

/** How the core tells features what has happened, without knowing them. */
export interface EventListeners {
  /** Every feature exists and the stored state is loaded: at launch, and after a restore. */
  started(): void;
  /** The app has a moment to run, in the foreground or not. */
  woke(): void;
  /** The app has come to the foreground. */
  opened(): void;
  /** One of this phone's own fixes has passed the filter. It comes during a pause too. */
  fix(fix: Fix): void;
  /** A member's pin has moved, this phone's own included. */
  moved(circleId: string, memberId: string, position: Position): void;
  paused(): void;
  /** The server has stored an item of the outbox. */
  sent(item: OutboxItem): void;
  /** The phone has read the circle's log to its end. */
  caughtUp(circleId: string): void;
  circleForgotten(circleId: string): void;
}

export type Events = Emitter<EventListeners>;
