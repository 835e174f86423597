import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Inset } from '../../components/Inset';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { wake } from '../../core/start-core';
import { useApp } from '../../hooks/use-app';
import { useNow } from '../../hooks/use-now';
import { fixHurdle, HURDLE_WORDS, HURDLES, hurdlesIn } from '../../location/hurdles';
import { PushStatusRow } from '../safety/PushStatusRow';
import { CheckRow } from './CheckRow';

export function SharingStatusScreen({ onBack }: { onBack(): void }): ReactNode {
  const app = useApp();
  const inTheWay = hurdlesIn(useStore(app.access.store).grants);
  const isPaused = useNow() < useStore(app.consent.store).pausedUntil;
  const isOffline = useStore(app.link.store).status === 'offline';

  return (
    <Screen title="Sharing status" onBack={onBack}>
      <CheckRow
        title="Sharing"
        fine="Not paused"
        problem="You have paused sharing."
        hasProblem={isPaused}
        fix={{ label: 'Resume', run: app.sharing.resume }}
      />
      <CheckRow
        title="Connection"
        fine="Connected"
        problem="Offline. Whatever is waiting is saved, and goes out when you reconnect."
        hasProblem={isOffline}
        fix={{ label: 'Retry', run: () => wake(app) }}
      />
      <PushStatusRow />
      {HURDLES.map((hurdle) => (
        <CheckRow
          key={hurdle}
          {...HURDLE_WORDS[hurdle]}
          hasProblem={inTheWay.includes(hurdle)}
          fix={{ label: 'Fix', run: () => fixHurdle(app, hurdle) }}
        />
      ))}
      <Inset>
        <Text variant="detail" tone="secondary">
          Sharing works best with always-on location and notifications turned on.
        </Text>
      </Inset>
    </Screen>
  );
}
