import { AfterQuery, CircleParams, MemberParams, NewCircle, PointQuery } from '@homeport/shared';
import { createCircle } from '../db/circles';
import { readPointPage } from '../db/point-reads';
import { readRecordPage } from '../db/record-reads';
import { readSnapshot } from '../db/snapshots';
import type { Api, Relay } from '../relay';
import { callerOf } from './caller';

export function circleRoutes(api: Api, { db, clock, feed, slowLane }: Relay): void {
  api.post('/v1/circles', { schema: { body: NewCircle } }, async (request, reply) => {
    await createCircle(db, request.deviceId, request.body, clock.now());
    await feed.catchUp();
    return reply.code(204).send();
  });

  api.get(
    '/v1/circles/:circleId',
    { schema: { params: CircleParams, querystring: AfterQuery } },
    (request) =>
      slowLane(request, () => readSnapshot(db, callerOf(request, clock), request.query.afterTs)),
  );

  api.get(
    '/v1/circles/:circleId/records',
    { schema: { params: CircleParams, querystring: AfterQuery } },
    (request) =>
      slowLane(request, () => readRecordPage(db, callerOf(request, clock), request.query.afterTs)),
  );

  api.get(
    '/v1/circles/:circleId/members/:memberId/points',
    { schema: { params: MemberParams, querystring: PointQuery } },
    (request) => {
      const { params, query } = request;
      return slowLane(request, () =>
        readPointPage(db, callerOf(request, clock), params.memberId, query.afterUs),
      );
    },
  );
}
