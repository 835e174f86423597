import type { LatLon } from '@homeport/shared';
import { magvar } from 'magvar';

/** The turn that leads from one angle to another: -180 to 180, clockwise being positive. */
export function shortestTurnDeg(fromDeg: number, toDeg: number): number {
  const turnDeg = toDeg - fromDeg;
  return turnDeg - 360 * Math.round(turnDeg / 360);
}

/** What a compass at this spot shows for a true bearing, by the World Magnetic Model. */
export function toMagneticDeg(trueDeg: number, { lat, lon }: LatLon, now: number): number {
  return trueDeg - magvar(lat, lon, 0, new Date(now));
}

/**
 * The heading in a quaternion that turns the phone's axes into east, north and up. It is the twist
 * about the vertical, which stays steady on an upright phone, where the usual yaw swings wildly.
 */
export function headingOfRotation({ qz, qw }: { qz: number; qw: number }): number {
  const anticlockwiseDeg = (2 * Math.atan2(qz, qw) * 180) / Math.PI;
  return (360 - anticlockwiseDeg) % 360;
}

const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

export function compassPointOf(bearingDeg: number): string | undefined {
  return COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length];
}

/** An angle from straight ahead, in words. */
export function sideOf(angleDeg: number): string {
  const turnDeg = shortestTurnDeg(0, angleDeg);
  if (Math.abs(turnDeg) <= 30) return 'Ahead';
  if (Math.abs(turnDeg) >= 135) return 'Behind you';
  return turnDeg > 0 ? 'To your right' : 'To your left';
}
