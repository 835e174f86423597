import { SECOND_MS } from '@homeport/shared';
import type { StoreApi } from 'zustand/vanilla';
import type { Core } from '../core/create-core';
import type { Notice } from '../ports/notifier';
import { alertNotice } from './alert-notices';
import { ALERT_RECORD, emergencyLocation } from './alert-record';
import type { Alerts } from './alerts';

export const CRASH_COUNTDOWN_MS = 60 * SECOND_MS;
const ANSWER_OVERDUE_MS = 10 * SECOND_MS;
const NOTICE_ID = 'crash-prompt';

export interface Crash {
  /** The id of its alert. */
  id: string;
  detectedTs: number;
  /** The question is over, and the alert is out or on its way. */
  isRaised: boolean;
}

/** "Are you OK?" The server holds the alert meanwhile, in case this phone does not last. */
export interface CrashPrompt {
  store: StoreApi<{ crash?: Crash }>;
  open(): void;
  answerOk(): void;
  askForHelp(): void;
  /** Puts away the screen of a raised alert. The alert stays open. */
  dismiss(): void;
}

export function createCrashPrompt(core: Core, alerts: Alerts): CrashPrompt {
  const { clock, stores, deadlines, circles, records, notices, newId } = core;
  const store: CrashPrompt['store'] = stores.saved('crash-prompt', {});
  const deadline = deadlines.define('crash-prompt', () => raise(false));
  const answerCheck = deadlines.define('crash-answer', (id) => warnIfUnsent(core, id));
  const askForHelp = (): void => raise(true);

  function unanswered(): Crash | undefined {
    const { crash } = store.getState();
    return crash?.isRaised ? undefined : crash;
  }

  function stopAsking(crash: Crash | undefined): void {
    store.setState({ crash });
    deadline.clear();
    notices.cancel(NOTICE_ID);
  }

  function raise(hasAskedForHelp: boolean): void {
    const crash = unanswered();
    if (!crash) return;
    alerts.raise(crash.id, { kind: 'crash_unanswered', ts: crash.detectedTs, hasAskedForHelp });
    stopAsking({ ...crash, isRaised: true });
    const alert = alerts.list.all().find(({ id }) => id === crash.id);
    if (alert) notices.show(alertNotice(core, alert));
  }

  function answerOk(): void {
    const { crash } = store.getState();
    if (!crash) return;
    const hold = { id: crash.id, dueTs: crash.detectedTs + CRASH_COUNTDOWN_MS };
    for (const circle of circles.all()) records.cancelHold({ ...hold, circleId: circle.id });
    // With no signal, the server hears of the answer too late.
    alerts.withdraw(crash.id);
    answerCheck.set(clock.now() + ANSWER_OVERDUE_MS, crash.id);
    stopAsking(undefined);
  }

  function open(): void {
    if (unanswered()) return;
    const crash = { id: newId(), detectedTs: clock.now(), isRaised: false };
    deadline.set(crash.detectedTs + CRASH_COUNTDOWN_MS);
    store.setState({ crash });
    holdAlert(core, crash);
    notices.show(promptNotice());
  }

  alerts.events.on('arrived', ({ id }) => id === unanswered()?.id && raise(false));
  notices.onAction('crash-ok', answerOk);
  notices.onAction('crash-help', askForHelp);
  keepOverPhonesLock(core, store);

  return {
    store,
    open,
    answerOk,
    askForHelp,
    dismiss: () => store.setState({ crash: unanswered() }),
  };
}

/** Only while the prompt or its alert covers the app, so that nothing else shows there. */
function keepOverPhonesLock({ ports, events }: Core, store: CrashPrompt['store']): void {
  const follow = (): void => ports.lifecycle.showOverLock(store.getState().crash !== undefined);
  store.subscribe(follow);
  events.on('started', follow);
}

function holdAlert(core: Core, { id, detectedTs }: Crash): void {
  for (const { id: circleId } of core.circles.all()) {
    core.records.hold(ALERT_RECORD, {
      circleId,
      id,
      dueTs: detectedTs + CRASH_COUNTDOWN_MS,
      body: {
        kind: 'crash_unanswered',
        ts: detectedTs,
        location: emergencyLocation(core, circleId),
      },
    });
  }
}

function warnIfUnsent({ outbox, notices }: Core, alertId: string): void {
  if (!outbox.store.getState().items.some(({ id }) => id === alertId)) return;
  notices.show({
    id: 'crash-answer',
    channel: 'requests',
    title: "Your answer isn't sent yet",
    body: "Your circle may still get the crash alert. Call or text them to say you're OK.",
    destination: { screen: 'Map' },
  });
}

function promptNotice(): Notice {
  return {
    id: NOTICE_ID,
    channel: 'alerts',
    title: 'Are you OK?',
    body: "This may have been a crash. If you don't answer in 60 seconds, we alert your circle.",
    destination: { screen: 'Safety' },
    isFullScreen: true,
    actions: [
      { id: 'crash-ok', title: "I'm OK" },
      { id: 'crash-help', title: 'Need help' },
    ],
  };
}
