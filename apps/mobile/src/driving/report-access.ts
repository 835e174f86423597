import { limitsOf, sharingStateOf } from '@homeport/shared';
import { seatOf, type Circle } from '../circles/circle';

export type ReportAccess = 'open' | 'needsSubscription' | 'payerOnly' | 'paused' | 'gone';

/** Drivers see their own report, and whoever pays sees everyone's. */
export function reportAccess(circle: Circle, memberId: string, now: number): ReportAccess {
  const seat = seatOf(circle, memberId);
  if (!seat) return 'gone';
  if (!limitsOf(circle.subscription, now).drivingReports) return 'needsSubscription';
  if (memberId === circle.myId) return 'open';
  if (circle.subscription?.payerMemberId !== circle.myId) return 'payerOnly';
  // The end of a trip gives away as much as the last point, which a pause hides.
  return sharingStateOf(seat, now) === 'paused' ? 'paused' : 'open';
}
