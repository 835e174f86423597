import type { Socket } from 'node:net';
import { Refusal } from '@homeport/shared';
import pLimit from 'p-limit';

/** Of the pool's ten connections. */
const LANE_WIDTH = 4;

/** Catch-ups, files and the gazetteer take turns here, so that live traffic finds a connection. */
export type SlowLane = <Reply>(
  request: { socket: Socket },
  work: () => Promise<Reply>,
) => Promise<Reply>;

export function createSlowLane(): SlowLane {
  const inTurn = pLimit(LANE_WIDTH);
  return ({ socket }, work) =>
    inTurn(async () => {
      // A phone that has given up waiting asks again.
      if (socket.destroyed) throw new Refusal('unavailable');
      return work();
    });
}
