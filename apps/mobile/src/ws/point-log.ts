import { keyVersionOf } from '@homeport/crypto';
import { PointPage, StoredPoint } from '@homeport/shared';
import { z } from 'zod';
import { membersOf } from '../circles/circle';
import type { Local } from '../core/create-core';
import { inSlices } from '../core/in-slices';
import type { Snapshots } from './snapshots';

/** Few enough to open and store between two frames. */
const POINTS_PER_RUN = 5;

/** Checking a whole page at once would hold the thread too long. */
const UncheckedPage = PointPage.extend({ points: z.array(z.unknown()) });

/** Fetches the points that the phone has missed. */
export interface PointLog {
  readToEnd(circleId: string): Promise<void>;
}

function runsOf(points: StoredPoint[]): StoredPoint[][] {
  return Array.from({ length: Math.ceil(points.length / POINTS_PER_RUN) }, (_, run) =>
    points.slice(run * POINTS_PER_RUN, (run + 1) * POINTS_PER_RUN),
  );
}

export function createPointLog(parts: Local & { snapshots: Snapshots }): PointLog {
  const { clock, api, circles, pointInbox, snapshots } = parts;

  function needsNewKey(circleId: string, { envelope }: StoredPoint): boolean {
    return (keyVersionOf(envelope) ?? 0) > circles.get(circleId).keyVersion;
  }

  async function readPage(circleId: string, memberId: string): Promise<PointPage> {
    const url = `/v1/circles/${circleId}/members/${memberId}/points`;
    const afterUs = pointInbox.cursorUs(circleId, memberId);
    const page = UncheckedPage.parse(await api.get(url, { afterUs }));
    const points: StoredPoint[] = [];
    await inSlices(clock, page.points, (point) => points.push(StoredPoint.parse(point)));

    if (points.some((point) => needsNewKey(circleId, point))) {
      await snapshots.refresh(circleId);
    }
    await inSlices(clock, runsOf(points), (run) => pointInbox.takeNext(circleId, run));
    return { ...page, points };
  }

  return {
    async readToEnd(circleId) {
      for (const { id: memberId } of membersOf(circles.get(circleId))) {
        let hasMore = pointInbox.isBehind(circleId, memberId);
        while (hasMore) ({ hasMore } = await readPage(circleId, memberId));
      }
    },
  };
}
