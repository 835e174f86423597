import Activity from 'lucide-react-native/icons/activity';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Row } from '../../components/Row';
import { useApp } from '../../hooks/use-app';
import { hurdlesIn } from '../../location/hurdles';
import { formatCount } from '../../words/format';

export function SharingStatusRow({ onPress }: { onPress(): void }): ReactNode {
  const count = useStore(useApp().access.store, ({ grants }) => hurdlesIn(grants).length);
  const detail =
    count === 0 ? "This phone's settings are right" : `${formatCount(count, 'setting')} to fix`;
  return <Row glyph={Activity} title="Sharing status" detail={detail} onPress={onPress} />;
}
