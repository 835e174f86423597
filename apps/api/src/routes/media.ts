import {
  MAX_MEDIA_BYTES,
  MEDIA_CONTENT_TYPE,
  MediaParams,
  MediaQuery,
  requireMediaFits,
} from '@homeport/shared';
import { z } from 'zod';
import { asMember } from '../db/circle-lock';
import { putMedia, readMedia } from '../db/media';
import type { Api, Relay } from '../relay';
import { callerOf } from './caller';

const PATH = '/v1/circles/:circleId/media/:mediaId';
const SealedFile = z
  .instanceof(Buffer, { error: `must be sent as ${MEDIA_CONTENT_TYPE}` })
  .refine((bytes) => bytes.length > 0, 'must not be empty');

export function mediaRoutes(api: Api, { db, clock, slowLane }: Relay): void {
  api.addContentTypeParser(MEDIA_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  api.put(
    PATH,
    {
      bodyLimit: Math.max(...Object.values(MAX_MEDIA_BYTES)),
      schema: { params: MediaParams, querystring: MediaQuery, body: SealedFile },
    },
    async (request, reply) => {
      const upload = { id: request.params.mediaId, kind: request.query.kind, sealed: request.body };
      requireMediaFits(upload.kind, upload.sealed);
      await slowLane(request, () =>
        asMember(db, callerOf(request, clock), (locked) => putMedia(locked, upload)),
      );
      return reply.code(204).send();
    },
  );

  api.get(PATH, { schema: { params: MediaParams } }, async (request, reply) => {
    const sealed = await slowLane(request, () =>
      readMedia(db, callerOf(request, clock), request.params.mediaId),
    );
    return reply.type(MEDIA_CONTENT_TYPE).header('cache-control', 'no-store').send(sealed);
  });
}
