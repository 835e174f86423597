import { KEY_BYTES, sealToDevice } from '@homeport/crypto';
import { Base64, Id, type NewRotation } from '@homeport/shared';
import { z } from 'zod';
import type { Api } from '../api/api';
import type { Base } from '../core/base';
import { membersOf, type Circle } from './circle';
import type { Envelopes } from './envelopes';

/** Written under the outgoing key. Whoever is not in `sealedKeys` is out of the circle. */
export const Rotation = z.object({
  sealedKeys: z.record(Id, Base64),
  removedId: Id.optional(),
  leftIds: z.array(Id),
});
export type Rotation = z.infer<typeof Rotation>;

/**
 * Publishes the next key, sealed to each member who stays. This phone too learns the key from the
 * log, so it cannot end up alone on a key that the server never accepted.
 */
export async function publishRotation(
  { ports: { primitives }, newId, api, envelopes }: Base & { api: Api; envelopes: Envelopes },
  circle: Circle,
  removedId?: string,
): Promise<void> {
  const key = primitives.randomBytes(KEY_BYTES);
  const seatedIds = membersOf(circle).map((member) => member.id);
  const rotation: Rotation = { sealedKeys: {}, removedId, leftIds: [] };

  for (const [id, person] of Object.entries(circle.people)) {
    if (id === removedId || person.lastKeyVersion !== undefined) continue;
    if (!seatedIds.includes(id)) rotation.leftIds.push(id);
    else rotation.sealedKeys[id] = sealToDevice(primitives, person.keys.sealKey, key);
  }

  const request: NewRotation = {
    record: envelopes.seal(circle, 'rotation', newId(), rotation),
    seatIds: circle.seats.map((seat) => seat.id),
    removedId,
  };
  await api.post(`/v1/circles/${circle.id}/rotations`, request);
}
