import type { LatLon } from '@homeport/shared';
import type { StoreApi } from 'zustand/vanilla';
import type { Core } from '../core/create-core';
import type { Position } from '../location/point';
import { nextEta, type Eta } from './eta';
import { travellerOf, type Request } from './request';
import type { RequestLog } from './request-log';

/** By request id. */
export type Etas = Record<string, Eta | undefined>;

/** Where the traveller is headed. A pickup follows the member who asked, if they move on. */
export function targetOf(request: Request, ownerAt: Position | undefined): LatLon | undefined {
  const isFollowed = request.kind === 'pickup' && ownerAt && ownerAt.ts >= request.openedTs;
  return isFollowed ? ownerAt : request.spot;
}

/** Each phone works out the ETAs from the points that it gets anyway, so none is ever sent. */
export function keepEtas(core: Core, log: RequestLog): (circleId: string) => StoreApi<Etas> {
  const { stores, events, positions } = core;
  const storeOf = stores.perCircle<Etas>('etas', {});

  function etaOf(circleId: string, request: Request, previous?: Eta): Eta | undefined {
    const travellerId = travellerOf(request);
    const at = travellerId && positions.latest(circleId, travellerId);
    const to = targetOf(request, positions.latest(circleId, request.fromId));
    if (!at || !to) return undefined;
    return nextEta(previous, at, { to, isWalk: request.kind === 'walk' });
  }

  events.on('moved', (circleId, memberId) => {
    const store = storeOf(circleId);
    for (const request of log.active(circleId)) {
      if (travellerOf(request) !== memberId) continue;
      store.setState({ [request.id]: etaOf(circleId, request, store.getState()[request.id]) });
    }
  });

  log.events.on('changed', (circleId) => {
    const etas: Etas = {};
    for (const request of log.active(circleId).filter(travellerOf)) {
      etas[request.id] = storeOf(circleId).getState()[request.id] ?? etaOf(circleId, request);
    }
    storeOf(circleId).setState(etas, true);
  });

  return storeOf;
}
