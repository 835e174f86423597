import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../hooks/use-app';
import { fixHurdle, hurdlesIn, type Hurdle } from '../../location/hurdles';
import { CheckRow } from '../settings/CheckRow';

const PROBLEMS: Record<Hurdle, string> = {
  locationOff: "Off, because this phone's location is turned off.",
  location: "Off, because Homeport can't use your location.",
  notifications: "Notifications are off, so we can't ask if you're OK before we alert your circle.",
  always: 'Works only while Homeport is open.',
  precise: 'Needs precise location.',
  battery: 'Battery saving can stop it.',
};

export function CrashDetectionRow(): ReactNode {
  const app = useApp();
  const [hurdle] = hurdlesIn(useStore(app.access.store).grants);
  const isDriving = useStore(app.tracker.store, (tracker) => tracker.isDriving);

  return (
    <CheckRow
      title="Crash detection"
      fine={`${isDriving ? 'Watching this drive' : 'On whenever you drive'}. It can miss a crash.`}
      problem={hurdle ? PROBLEMS[hurdle] : ''}
      hasProblem={hurdle !== undefined}
      fix={hurdle && { label: 'Fix', run: () => fixHurdle(app, hurdle) }}
    />
  );
}
