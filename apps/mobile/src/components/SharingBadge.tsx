import Pause from 'lucide-react-native/icons/pause';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Badge } from './Badge';

export function SharingBadge({ state }: { state: 'paused' | 'lost' }): ReactNode {
  if (state === 'paused') return <Badge label="Paused" glyph={Pause} tone="caution" />;
  return <Badge label="Lost" glyph={Smartphone} tone="caution" />;
}
