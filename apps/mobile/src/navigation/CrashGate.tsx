import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Cover } from '../components/Cover';
import { useApp } from '../hooks/use-app';
import { useBackButton } from '../hooks/use-back-button';
import type { Crash } from '../safety/crash-prompt';
import { CrashPromptScreen } from '../screens/safety/CrashPromptScreen';
import { MyAlertScreen } from '../screens/safety/MyAlertScreen';

/** Puts the crash prompt, and then its alert with the call button, over everything. */
export function CrashGate({ children }: { children: ReactNode }): ReactNode {
  const { crash } = useStore(useApp().safety.crashPrompt.store);
  return <Cover with={crash && <CrashCover crash={crash} />}>{children}</Cover>;
}

function CrashCover({ crash }: { crash: Crash }): ReactNode {
  const { dismiss } = useApp().safety.crashPrompt;
  useBackButton(crash.isRaised ? dismiss : undefined);
  if (crash.isRaised) return <MyAlertScreen isPublic alertId={crash.id} onClose={dismiss} />;
  return <CrashPromptScreen detectedTs={crash.detectedTs} />;
}
