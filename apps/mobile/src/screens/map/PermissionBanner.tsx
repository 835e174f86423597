import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { fixHurdle, HURDLE_WORDS, hurdlesIn } from '../../location/hurdles';

export function PermissionBanner(): ReactNode {
  const app = useApp();
  const { grants } = useStore(app.access.store);
  const fix = useAction(fixHurdle);
  // Saving battery is a choice that only slows sharing, so the map does not nag about it.
  const hurdle = hurdlesIn(grants).find((found) => found !== 'battery');
  if (!hurdle) return null;

  return (
    <Banner
      glyph={TriangleAlert}
      message={fix.error ?? HURDLE_WORDS[hurdle].problem}
      action={{ label: 'Open settings', onPress: () => fix.run(app, hurdle) }}
    />
  );
}
