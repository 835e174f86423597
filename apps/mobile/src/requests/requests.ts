import type { StoreApi } from 'zustand/vanilla';
import type { Core } from '../core/create-core';
import type { Gazetteer } from '../gazetteer/gazetteer';
import type { Places } from '../places/places';
import { createCheckIns, type CheckIns } from './check-ins';
import { createEndings, type Endings } from './endings';
import { keepEtas, type Etas } from './etas';
import { followOwnJourneys } from './follow-own-journeys';
import { createJourneys, type Journeys } from './journeys';
import { createOwnSpot, type FindOwnSpot } from './own-spot';
import { createRequestLog, type RequestLog } from './request-log';
import { announceRequests } from './request-notices';
import { holdWalkAlerts } from './walk-alert';

export interface Requests extends CheckIns, Journeys, Endings {
  storeOf: RequestLog['storeOf'];
  etasOf(circleId: string): StoreApi<Etas>;
  /** What a check-in or a pickup would send. It sends nothing itself. */
  findOwnSpot: FindOwnSpot;
}

export function createRequests(core: Core, places: Places, gazetteer: Gazetteer): Requests {
  const log = createRequestLog(core);
  const findOwnSpot = createOwnSpot(core, places, gazetteer);
  const checkIns = createCheckIns(core, log, findOwnSpot);
  followOwnJourneys(core, log);
  holdWalkAlerts(core, log);
  announceRequests(core, log, checkIns);

  return {
    ...checkIns,
    ...createJourneys(core, log, findOwnSpot),
    ...createEndings(core, log),
    storeOf: log.storeOf,
    etasOf: keepEtas(core, log),
    findOwnSpot,
  };
}
