import type { Socket } from 'node:net';
import {
  AfterQuery,
  CircleParams,
  MemberParams,
  NewCircle,
  PointQuery,
  Refusal,
} from '@homeport/shared';
import pLimit from 'p-limit';
import { createCircle } from '../db/circles';
import { readPointPage } from '../db/point-reads';
import { readRecordPage } from '../db/record-reads';
import { readSnapshot } from '../db/snapshots';
import type { Api, Relay } from '../relay';
import { callerOf } from './caller';

/** Under half of the pool, so that phones which are catching up leave room for live traffic. */
const READS_AT_ONCE = 4;

export function circleRoutes(api: Api, { db, clock, feed }: Relay): void {
  const inTurn = pLimit(READS_AT_ONCE);

  /** A phone that has given up waiting asks again, so its first request is dropped. */
  function read<Reply>({ socket }: { socket: Socket }, work: () => Promise<Reply>): Promise<Reply> {
    return inTurn(() => (socket.destroyed ? Promise.reject(new Refusal('unavailable')) : work()));
  }

  api.post('/v1/circles', { schema: { body: NewCircle } }, async (request, reply) => {
    await createCircle(db, request.deviceId, request.body, clock.now());
    await feed.catchUp();
    return reply.code(204).send();
  });

  api.get(
    '/v1/circles/:circleId',
    { schema: { params: CircleParams, querystring: AfterQuery } },
    (request) =>
      read(request, () => readSnapshot(db, callerOf(request, clock), request.query.afterTs)),
  );

  api.get(
    '/v1/circles/:circleId/records',
    { schema: { params: CircleParams, querystring: AfterQuery } },
    (request) =>
      read(request, () => readRecordPage(db, callerOf(request, clock), request.query.afterTs)),
  );

  api.get(
    '/v1/circles/:circleId/members/:memberId/points',
    { schema: { params: MemberParams, querystring: PointQuery } },
    (request) =>
      read(request, () =>
        readPointPage(db, callerOf(request, clock), request.params.memberId, request.query.afterUs),
      ),
  );
}
