import { Id, Timestamp } from '@homeport/shared';
import { z } from 'zod';
import { recordKind } from '../ws/record-kind';

const PlaceEvent = z.object({
  placeId: Id,
  type: z.enum(['arrive', 'leave']),
  ts: Timestamp,
  /** False if the phone only found itself on that side: of a new place, or after a pause. */
  wasSeen: z.boolean(),
});
export type PlaceEvent = z.infer<typeof PlaceEvent>;

/** It is about its sender: only the moving phone sends its events. */
export const PLACE_EVENT_RECORD = recordKind('place_event', PlaceEvent);

const DueArrival = z.object({ placeId: Id, memberId: Id, dueTs: Timestamp });
export type DueArrival = z.infer<typeof DueArrival>;

/** Held by the server, and sent by whichever phone last topped it up. */
export const LATE_RECORD = recordKind('alert', DueArrival.extend({ kind: z.literal('late') }));
