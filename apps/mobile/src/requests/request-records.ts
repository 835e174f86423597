import { Id, LatLon, Timestamp } from '@homeport/shared';
import { z } from 'zod';
import { recordKind } from '../ws/record-kind';

/** Somewhere on the map, with the name of its saved place or its address if it has either. */
const Spot = LatLon.extend({ name: z.string().max(500).optional() });
export type Spot = z.infer<typeof Spot>;

const Dated = z.object({ ts: Timestamp });

/** `checkin` asks one member and `checkin_all` asks everyone. `checked_in` is the check-in itself. */
const Opening = z.discriminatedUnion('kind', [
  Dated.extend({ kind: z.literal('pickup'), spot: Spot.optional() }),
  Dated.extend({ kind: z.enum(['onmyway', 'walk']), spot: Spot }),
  Dated.extend({ kind: z.enum(['checkin', 'checkin_all']), askedIds: z.array(Id) }),
  Dated.extend({ kind: z.literal('checked_in'), spot: Spot, answeredIds: z.array(Id) }),
]);
export type Opening = z.infer<typeof Opening>;
export type RequestKind = Opening['kind'];

const RequestState = z.enum(['open', 'accepted', 'enroute', 'arrived', 'cancelled', 'expired']);
export type RequestState = z.infer<typeof RequestState>;

const Change = Dated.extend({ requestId: Id, state: RequestState });
export type Change = z.infer<typeof Change>;

/** A request or a check-in has begun. The record's id is the request's. */
export const OPENING_RECORD = recordKind('request', Opening);
export const CHANGE_RECORD = recordKind('request', Change);
export const FIND_RECORD = recordKind('request', z.object({ soughtId: Id, isOpen: z.boolean() }));
