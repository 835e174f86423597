import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Screen } from '../../components/Screen';
import { useApp } from '../../hooks/use-app';

const CHOICES = [
  { appearance: 'system', title: 'Match this phone', glyph: Smartphone },
  { appearance: 'light', title: 'Light', glyph: Sun },
  { appearance: 'dark', title: 'Dark', glyph: Moon },
] as const;

export function AppearanceScreen({ onBack }: { onBack(): void }): ReactNode {
  const { preferences } = useApp();
  const chosen = useStore(preferences).appearance;
  return (
    <Screen title="Appearance" onBack={onBack}>
      {CHOICES.map(({ appearance, ...row }) => (
        <ChoiceRow
          key={appearance}
          {...row}
          isChosen={appearance === chosen}
          onChoose={() => preferences.setState({ appearance })}
        />
      ))}
    </Screen>
  );
}
