import { Refusal, type Seat } from '@homeport/shared';
import { asc, eq, sql } from 'drizzle-orm';
import type { Queryable } from './database';
import { prepared } from './prepared';
import { circles, members } from './schema/circles';
import { devices } from './schema/devices';

export interface RosterEntry extends Seat {
  deviceId: string;
  keyVersion: number;
}

/** Who is in a circle now, earliest joiner first. Empty if there is no such circle. */
export type Roster = RosterEntry[];

const rosterOfCircle = prepared('roster', (db) =>
  db
    .select({
      id: members.id,
      role: members.role,
      joinedTs: members.joinedTs,
      lostBy: members.lostBy,
      deviceId: members.deviceId,
      pausedUntil: devices.pausedUntil,
      keyVersion: circles.keyVersion,
    })
    .from(members)
    .innerJoin(devices, eq(devices.id, members.deviceId))
    .innerJoin(circles, eq(circles.id, members.circleId))
    .where(eq(members.circleId, sql.placeholder('circleId')))
    .orderBy(asc(members.joinedTs)),
);

export function readRoster(db: Queryable, circleId: string): Promise<Roster> {
  return rosterOfCircle(db).execute({ circleId });
}

export function requireSeat(roster: Roster, deviceId: string): RosterEntry {
  const seat = roster.find((entry) => entry.deviceId === deviceId);
  if (!seat) throw new Refusal('not_a_member');
  return seat;
}
