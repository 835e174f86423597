import { CircleParams, LostChange, MemberParams, NewRotation } from '@homeport/shared';
import { asMember } from '../db/circle-lock';
import { leaveCircle, setLost } from '../db/members';
import { rotateKey } from '../db/rotations';
import type { Api, Relay } from '../relay';
import { callerOf } from './caller';

export function memberRoutes(api: Api, { db, clock, announce }: Relay): void {
  api.post(
    '/v1/circles/:circleId/rotations',
    { schema: { params: CircleParams, body: NewRotation } },
    async (request, reply) => {
      const caller = callerOf(request, clock);
      const removedDeviceId = await asMember(db, caller, (locked) =>
        rotateKey(locked, request.body),
      );
      await announce.change({ circleId: caller.circleId, isNewKey: true, removedDeviceId });
      return reply.code(204).send();
    },
  );

  api.post(
    '/v1/circles/:circleId/leave',
    { schema: { params: CircleParams } },
    async (request, reply) => {
      await asMember(db, callerOf(request, clock), leaveCircle);
      await announce.change({ circleId: request.params.circleId });
      return reply.code(204).send();
    },
  );

  api.post(
    '/v1/circles/:circleId/members/:memberId/lost',
    { schema: { params: MemberParams, body: LostChange } },
    async (request, reply) => {
      const { circleId, memberId } = request.params;
      await asMember(db, callerOf(request, clock), (locked) =>
        setLost(locked, memberId, request.body),
      );
      await announce.change({ circleId });
      return reply.code(204).send();
    },
  );
}
