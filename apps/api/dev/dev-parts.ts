import type { Clock } from '@homeport/shared';
import type { Logger } from 'pino';
import type { Database } from '../src/db/database';
import type { RelayParts } from '../src/relay';
import { RelaySettings } from '../src/settings';
import { createFakePushSender, type FakePushSender } from './fake-push-sender';
import { createFakeVerifier } from './fake-receipts';

export interface DevParts extends RelayParts {
  pushSender: FakePushSender;
}

/** The relay's parts for development and tests, where every phone shares one address. */
export function createDevParts(db: Database, clock: Clock, log: Logger): DevParts {
  const settings = RelaySettings.parse({
    INVITE_SECRET: 'a secret for development, and for nothing else',
    REQUESTS_PER_MINUTE: 1_000_000,
    REGISTRATIONS_PER_HOUR: 1_000_000,
    GAZETTEER_REQUESTS_PER_MINUTE: 1_000_000,
    FAILED_LOOKUPS_PER_HOUR: 1000,
  });
  const store = createFakeVerifier(clock);
  return {
    db,
    clock,
    log,
    settings,
    verifiers: { app_store: store, google_play: store },
    pushSender: createFakePushSender(db, log),
  };
}
