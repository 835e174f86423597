import type { Core } from '../core/create-core';
import type { Driving } from '../driving/driving';
import { createPushes, type Pushes } from '../notifications/pushes';
import { announceAlerts } from './alert-notices';
import { createAlerts, type Alerts } from './alerts';
import { followCountry } from './country';
import { createCrashPrompt, type CrashPrompt } from './crash-prompt';
import { createSos, type Sos } from './sos';

export interface Safety {
  alerts: Alerts;
  sos: Sos;
  crashPrompt: CrashPrompt;
  pushes: Pushes;
  countryCode(): string | undefined;
}

export function createSafety(core: Core, driving: Driving): Safety {
  const alerts = createAlerts(core);
  const crashPrompt = createCrashPrompt(core, alerts);
  announceAlerts(core, alerts);
  driving.onCrash(crashPrompt.open);

  function openTappedAlert(id: string): void {
    const alert = alerts.list.all().find((known) => known.id === id);
    if (alert) core.notices.goTo({ screen: 'Alert', circleId: alert.circleId, id });
  }

  return {
    alerts,
    crashPrompt,
    sos: createSos(core, alerts),
    pushes: createPushes(core, openTappedAlert),
    countryCode: followCountry(core),
  };
}
