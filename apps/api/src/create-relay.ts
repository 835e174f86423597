import { randomUUID } from 'node:crypto';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { MAX_ACTS_IN_FLIGHT, MAX_BODY_BYTES, MINUTE_MS, Refusal } from '@homeport/shared';
import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { limitInFlight } from './auth/limit-in-flight';
import { createQuota, createSlots } from './auth/quota';
import { requireToken } from './auth/require-token';
import { createPointWriter } from './db/point-writer';
import { deleteExpired } from './jobs/delete-expired';
import { deleteHistory } from './jobs/delete-history';
import { keepListening } from './jobs/keep-listening';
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
import { addMetrics } from './routes/metrics';
import { pushRoutes } from './routes/push';
import { createSlowLane } from './routes/slow-lane';
import { acceptSockets } from './ws/accept-sockets';
import { createAnnouncer } from './ws/announcer';
import { createFeed } from './ws/feed';
import { createRosterCache } from './ws/roster-cache';
import { createSockets } from './ws/sockets';

const OPEN_ROUTES = [healthRoutes, deviceRoutes, gazetteerRoutes];
const DEVICE_ROUTES = [
  circleRoutes,
  inviteRoutes,
  memberRoutes,
  mediaRoutes,
  billingRoutes,
  pushRoutes,
];
const JOBS = [
  keepListening,
  releaseHolds,
  deleteExpired,
  deleteHistory,
  recheckReceipts,
  ...PUSH_JOBS,
];

/** The whole server, not yet listening. */
export async function createRelay(parts: RelayParts): Promise<Api> {
  const relay = assemble(parts);
  const api = await createApi(parts);
  const { METRICS_TOKEN } = parts.settings;
  if (METRICS_TOKEN) await addMetrics(api, relay, METRICS_TOKEN);

  for (const addRoutes of OPEN_ROUTES) addRoutes(api, relay);
  await api.register(async (scope: Api) => {
    requireToken(scope, relay);
    actRoutes(scope, relay);
    await scope.register(async (limited: Api) => {
      limitInFlight(limited, relay);
      for (const addRoutes of DEVICE_ROUTES) addRoutes(limited, relay);
    });
  });
  acceptSockets(api, relay);
  api.addHook('onReady', relay.feed.keepListening);
  api.addHook('onClose', relay.feed.close);
  runJobs(api, relay, JOBS);
  return api;
}

function assemble(parts: RelayParts): Relay {
  const { db, clock, log, settings } = parts;
  const instanceId = randomUUID();
  const sockets = createSockets();
  const rosters = createRosterCache(db);
  const announce = createAnnouncer({ db, clock, log, instanceId, sockets, rosters });
  const feed = createFeed({ db, log, sockets, rosters, announce });
  return {
    ...parts,
    sockets,
    rosters,
    announce,
    feed,
    pointWriter: createPointWriter({ db, clock, instanceId, catchUp: feed.catchUp }),
    slowLane: createSlowLane(),
    actQuota: createQuota(clock, settings.ACTS_PER_MINUTE, MINUTE_MS),
    actsInFlight: createSlots(clock, MAX_ACTS_IN_FLIGHT),
  };
}

async function createApi({ log, settings }: RelayParts): Promise<Api> {
  function refuse(error: unknown, _request: FastifyRequest, reply: FastifyReply): FastifyReply {
    const refusal = refusalOf(error, log);
    return reply.code(refusal.status).send(refusal.toBody());
  }

  // Fastify gets no logger: a line for each request would be a record of who moved when.
  const api = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    connectionTimeout: 2 * MINUTE_MS,
    frameworkErrors: refuse,
    // A request that comes while the server stops is served, where Fastify would refuse it.
    return503OnClosing: false,
    trustProxy: settings.TRUSTED_PROXIES,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setErrorHandler(refuse);
  api.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is no such route.');
  });
  await api.register(helmet);
  await api.register(rateLimit, { max: settings.REQUESTS_PER_MINUTE, timeWindow: MINUTE_MS });
  return api;
}
