import { PointPage } from '@homeport/shared';
import { membersOf } from '../circles/circle';
import type { Local } from '../core/create-core';
import { inSlices } from '../core/in-slices';
import type { Position } from '../location/point';

/** Fetches the points that the phone has missed, with a cursor for each member. */
export interface PointLog {
  readToEnd(circleId: string): Promise<void>;
}

export function createPointLog({ clock, stores, api, circles, positions }: Local): PointLog {
  const cursorsOf = stores.perCircle<Record<string, number>>('point-cursors', {});
  const cursorUs = (circleId: string, memberId: string): number =>
    cursorsOf(circleId).getState()[memberId] ?? 0;

  async function readPage(circleId: string, memberId: string): Promise<PointPage> {
    const url = `/v1/circles/${circleId}/members/${memberId}/points`;
    const page = PointPage.parse(await api.get(url, { afterUs: cursorUs(circleId, memberId) }));

    const opened: Position[] = [];
    await inSlices(clock, page.points, (point) => {
      const position = positions.open(circleId, { ...point, memberId });
      if (position) opened.push(position);
    });
    positions.add(circles.get(circleId).id, memberId, opened);

    const last = page.points.at(-1);
    if (last) cursorsOf(circleId).setState({ [memberId]: last.receivedUs });
    return page;
  }

  return {
    async readToEnd(circleId) {
      for (const { id: memberId } of membersOf(circles.get(circleId))) {
        let hasMore = positions.newestUs(memberId) > cursorUs(circleId, memberId);
        while (hasMore) ({ hasMore } = await readPage(circleId, memberId));
      }
    },
  };
}
