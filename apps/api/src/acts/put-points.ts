import { Refusal, sharingStateOf, type ActOf } from '@homeport/shared';
import { requireCurrentKey } from '../db/key-version';
import { requireSeat } from '../db/rosters';
import type { Relay } from '../relay';

/** The busy path. It takes no lock, and reads the circle from memory. */
export async function putPoints(
  { rosters, pointWriter, announce, clock }: Relay,
  deviceId: string,
  { circleId, points }: ActOf<'location.put'>,
): Promise<void> {
  const me = requireSeat(await rosters.get(circleId), deviceId);
  if (sharingStateOf(me, clock.now()) === 'paused') throw new Refusal('paused');
  for (const { envelope } of points) requireCurrentKey(envelope, me.keyVersion);

  const fresh = await pointWriter.write(me.id, points);
  if (fresh.length > 0) await announce.points(circleId, fresh, deviceId);
}
