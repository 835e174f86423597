import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { MAX_BODY_BYTES, MINUTE_MS, Refusal } from '@homeport/shared';
import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { createQuota } from './auth/quota';
import { requireToken } from './auth/require-token';
import { createPointWriter } from './db/point-writer';
import { deleteExpired } from './jobs/delete-expired';
import { deleteHistory } from './jobs/delete-history';
import { recheckReceipts } from './jobs/recheck-receipts';
import { releaseHolds } from './jobs/release-holds';
import { runJobs } from './jobs/run-jobs';
import { PUSH_JOBS } from './jobs/send-pushes';
import { refusalOf } from './refusal-of';
import type { Api, Relay, RelayParts } from './relay';
import { actRoutes } from './routes/acts';
import { billingRoutes } from './routes/billing';
import { circleRoutes } from './routes/circles';
import { deviceRoutes } from './routes/devices';
import { gazetteerRoutes } from './routes/gazetteer';
import { healthRoutes } from './routes/health';
import { inviteRoutes } from './routes/invites';
import { mediaRoutes } from './routes/media';
import { memberRoutes } from './routes/members';
import { pushRoutes } from './routes/push';
import { acceptSockets } from './ws/accept-sockets';
import { createAnnouncer } from './ws/announcer';
import { createRosterCache } from './ws/roster-cache';
import { createSockets } from './ws/sockets';

const OPEN_ROUTES = [healthRoutes, deviceRoutes, gazetteerRoutes];
const DEVICE_ROUTES = [
  actRoutes,
  circleRoutes,
  inviteRoutes,
  memberRoutes,
  mediaRoutes,
  billingRoutes,
  pushRoutes,
];
const JOBS = [releaseHolds, deleteExpired, deleteHistory, recheckReceipts, ...PUSH_JOBS];

/** The whole server, not yet listening. */
export async function createRelay(parts: RelayParts): Promise<Api> {
  const relay = assemble(parts);
  const api = await createApi(parts);

  for (const addRoutes of OPEN_ROUTES) addRoutes(api, relay);
  await api.register(async (scope: Api) => {
    requireToken(scope, relay);
    for (const addRoutes of DEVICE_ROUTES) addRoutes(scope, relay);
  });
  acceptSockets(api, relay);
  runJobs(api, relay, JOBS);
  return api;
}

function assemble(parts: RelayParts): Relay {
  const { db, clock, log, settings } = parts;
  const sockets = createSockets();
  const rosters = createRosterCache(db);
  return {
    ...parts,
    sockets,
    rosters,
    announce: createAnnouncer({ sockets, rosters, log }),
    pointWriter: createPointWriter(db, clock),
    actQuota: createQuota(clock, settings.ACTS_PER_MINUTE, MINUTE_MS),
  };
}

async function createApi({ log, settings }: RelayParts): Promise<Api> {
  // Fastify gets no logger: a line for each request would be a record of who moved when.
  const api = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    trustProxy: settings.TRUSTED_PROXIES,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setErrorHandler((error, _request, reply) => {
    const refusal = refusalOf(error, log);
    return reply.code(refusal.status).send(refusal.toBody());
  });
  api.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is no such route.');
  });
  await api.register(helmet);
  await api.register(rateLimit, { max: settings.REQUESTS_PER_MINUTE, timeWindow: MINUTE_MS });
  return api;
}
