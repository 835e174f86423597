import { repeat, SECOND_MS, type Clock } from '@homeport/shared';
import type { Notice, NoticePress, Notifier } from '../../src/ports/notifier';

export interface StandInNotifier extends Notifier {
  /** What is in the notification shade now, by id. */
  tray: Map<string, Notice>;
  /** Every notice that has appeared, oldest first. */
  shown: Notice[];
  scheduled: Map<string, { notice: Notice; ts: number }>;
  press(notice: Notice, actionId?: string): Promise<void>;
}

export function createStandInNotifier(clock: Clock): StandInNotifier {
  const tray = new Map<string, Notice>();
  const shown: Notice[] = [];
  const scheduled: StandInNotifier['scheduled'] = new Map();
  let hearPress: ((press: NoticePress) => Promise<void>) | undefined;

  function show(notice: Notice): void {
    scheduled.delete(notice.id);
    tray.set(notice.id, notice);
    shown.push(notice);
  }

  repeat(clock, SECOND_MS, () => {
    for (const { notice, ts } of scheduled.values()) if (ts <= clock.now()) show(notice);
  });

  return {
    tray,
    shown,
    scheduled,
    show: async (notice) => show(notice),
    async schedule(notice, ts) {
      scheduled.set(notice.id, { notice, ts });
    },
    async cancel(id) {
      tray.delete(id);
      scheduled.delete(id);
    },
    async cancelAll() {
      tray.clear();
      scheduled.clear();
    },
    onPress: (listener) => (hearPress = listener),
    async press({ id, destination }, actionId) {
      tray.delete(id);
      await hearPress?.({ destination, actionId });
    },
  };
}
