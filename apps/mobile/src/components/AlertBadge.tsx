import CarFront from 'lucide-react-native/icons/car-front';
import Footprints from 'lucide-react-native/icons/footprints';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { Badge } from './Badge';
import type { Glyph } from './Icon';
import type { Alert } from '../safety/alert';
import { KIND_WORDS } from '../safety/alert-words';

export const ALERT_GLYPHS: Record<Alert['kind'], Glyph> = {
  sos: Siren,
  crash_unanswered: CarFront,
  walk_silent: Footprints,
};

export function AlertBadge({ alert: { kind } }: { alert: Alert }): ReactNode {
  return <Badge label={KIND_WORDS[kind].badge} glyph={ALERT_GLYPHS[kind]} tone="alarm" />;
}
