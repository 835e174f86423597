import { CircleParams, LostChange, MemberParams, NewRotation } from '@homeport/shared';
import { asMember } from '../db/circle-lock';
import { leaveCircle, setLost } from '../db/members';
import { rotateKey } from '../db/rotations';
import type { Api, Relay } from '../relay';
import { callerOf } from './caller';

export function memberRoutes(api: Api, { db, clock, feed }: Relay): void {
  api.post(
    '/v1/circles/:circleId/rotations',
    { schema: { params: CircleParams, body: NewRotation } },
    async (request, reply) => {
      await asMember(db, callerOf(request, clock), (locked) => rotateKey(locked, request.body));
      await feed.catchUp();
      return reply.code(204).send();
    },
  );

  api.post(
    '/v1/circles/:circleId/leave',
    { schema: { params: CircleParams } },
    async (request, reply) => {
      await asMember(db, callerOf(request, clock), leaveCircle);
      await feed.catchUp();
      return reply.code(204).send();
    },
  );

  api.post(
    '/v1/circles/:circleId/members/:memberId/lost',
    { schema: { params: MemberParams, body: LostChange } },
    async (request, reply) => {
      await asMember(db, callerOf(request, clock), (locked) =>
        setLost(locked, request.params.memberId, request.body),
      );
      await feed.catchUp();
      return reply.code(204).send();
    },
  );
}
