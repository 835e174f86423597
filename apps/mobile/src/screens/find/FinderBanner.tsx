import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { useApp } from '../../hooks/use-app';
import { useCircle, useMembers } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';

/** Says who has Find open on this phone, which a phone with notifications off would not learn. */
export function FinderBanner(): ReactNode {
  const untilTsOf = useStore(useApp().finding.findersOf(useCircle().id));
  const now = useNow();
  const finders = useMembers().filter(({ id }) => (untilTsOf[id] ?? 0) > now);
  if (finders.length === 0) return null;

  const names = finders.map(({ name }) => name).join(' and ');
  const verb = finders.length === 1 ? 'is' : 'are';
  return <Banner glyph={Compass} message={`${names} ${verb} looking for you with Find.`} />;
}
