import { Refusal, sharingStateOf, type ActOf } from '@homeport/shared';
import { requireCurrentKey } from '../db/key-version';
import { requireSeat } from '../db/rosters';
import type { Relay } from '../relay';

/** The busy path. It takes no lock, and reads the circle from memory. */
export async function putPoints(
  relay: Relay,
  deviceId: string,
  act: ActOf<'location.put'>,
): Promise<void> {
  const { feed, pointWriter, announce } = relay;
  const { circleId, points } = act;
  const memberId = await admit(relay, deviceId, act).catch(async () => {
    // The phone may know of a join, a resume or a key whose news is still on its way here.
    await feed.catchUp();
    return admit(relay, deviceId, act);
  });

  const fresh = await pointWriter.write({ circleId, memberId, points });
  await announce.points(circleId, memberId, fresh);
}

/** Gives the sender's member id. */
async function admit(
  { rosters, clock }: Relay,
  deviceId: string,
  { circleId, points }: ActOf<'location.put'>,
): Promise<string> {
  const me = requireSeat(await rosters.get(circleId), deviceId);
  if (sharingStateOf(me, clock.now()) === 'paused') throw new Refusal('paused');
  for (const { envelope } of points) requireCurrentKey(envelope, me.keyVersion);
  return me.id;
}
