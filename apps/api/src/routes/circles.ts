import { AfterQuery, CircleParams, MemberParams, NewCircle, PointQuery } from '@homeport/shared';
import { createCircle } from '../db/circles';
import { readPointPage } from '../db/point-reads';
import { readRecordPage } from '../db/record-reads';
import { readSnapshot } from '../db/snapshots';
import type { Api, Relay } from '../relay';
import { callerOf } from './caller';

export function circleRoutes(api: Api, { db, clock, announce }: Relay): void {
  api.post('/v1/circles', { schema: { body: NewCircle } }, async (request, reply) => {
    await createCircle(db, request.deviceId, request.body, clock.now());
    await announce.change({ circleId: request.body.circleId });
    return reply.code(204).send();
  });

  api.get(
    '/v1/circles/:circleId',
    { schema: { params: CircleParams, querystring: AfterQuery } },
    (request) => readSnapshot(db, callerOf(request, clock), request.query.afterTs),
  );

  api.get(
    '/v1/circles/:circleId/records',
    { schema: { params: CircleParams, querystring: AfterQuery } },
    (request) => readRecordPage(db, callerOf(request, clock), request.query.afterTs),
  );

  api.get(
    '/v1/circles/:circleId/members/:memberId/points',
    { schema: { params: MemberParams, querystring: PointQuery } },
    (request) =>
      readPointPage(db, callerOf(request, clock), request.params.memberId, request.query.afterUs),
  );
}
