import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { Clock } from '@homeport/shared';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import type { Quota } from './auth/quota';
import type { Verifiers } from './billing/verifier';
import type { Database } from './db/database';
import type { PointWriter } from './db/point-writer';
import type { PushSender } from './push/push-sender';
import type { SlowLane } from './routes/slow-lane';
import type { RelaySettings } from './settings';
import type { Announcer } from './ws/announcer';
import type { Feed } from './ws/feed';
import type { RosterCache } from './ws/roster-cache';
import type { Sockets } from './ws/sockets';

/** What an entry point hands in. */
export interface RelayParts {
  db: Database;
  clock: Clock;
  log: Logger;
  settings: RelaySettings;
  /** Null when the operator has set no gateway. */
  pushSender: PushSender | null;
  verifiers: Verifiers;
}

/** What routes, acts and jobs work with. */
export interface Relay extends RelayParts {
  sockets: Sockets;
  rosters: RosterCache;
  announce: Announcer;
  feed: Feed;
  pointWriter: PointWriter;
  slowLane: SlowLane;
  actQuota: Quota;
  actsInFlight: Quota;
}

export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;
