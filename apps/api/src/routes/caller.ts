import type { Clock } from '@homeport/shared';
import type { Caller } from '../db/circle-lock';

interface CircleRequest {
  deviceId: string;
  params: { circleId: string };
}

export function callerOf({ deviceId, params }: CircleRequest, clock: Clock): Caller {
  return { deviceId, circleId: params.circleId, now: clock.now() };
}
