import type { StoreApi } from 'zustand/vanilla';
import type { Base } from '../core/base';
import type { Notice } from '../ports/notifier';
import type { Destination } from './destination';

type ActionHandler = (destination: Destination) => void | Promise<void>;

export interface Notices {
  show(notice: Notice): void;
  schedule(notice: Notice, ts: number): void;
  cancel(id: string): void;
  onAction(actionId: string, handler: ActionHandler): void;
  /** Where the app should go next. It is saved, because a tap can come before any screen exists. */
  pending: StoreApi<{ destination?: Destination }>;
  goTo(destination: Destination): void;
}

export function createNotices({ ports: { notifier }, stores, tasks }: Base): Notices {
  const pending = stores.saved<{ destination?: Destination }>('destination', {});
  const handlers = new Map<string, ActionHandler>();
  const goTo = (destination: Destination): void => pending.setState({ destination });

  notifier.onPress(async ({ actionId, destination }) => {
    if (actionId) await handlers.get(actionId)?.(destination);
    else goTo(destination);
    await tasks.settled();
  });

  return {
    show: (notice) => tasks.run(notifier.show(notice)),
    schedule: (notice, ts) => tasks.run(notifier.schedule(notice, ts)),
    cancel: (id) => tasks.run(notifier.cancel(id)),
    onAction: (actionId, handler) => handlers.set(actionId, handler),
    pending,
    goTo,
  };
}
