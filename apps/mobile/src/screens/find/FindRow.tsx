import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import type { Member } from '../../circles/circle';
import { Row } from '../../components/Row';

export function FindRow({ member, onFind }: { member: Member; onFind(): void }): ReactNode {
  if (member.isMe) return null;
  return (
    <Row
      glyph={Compass}
      title="Find"
      detail={`Points the way, and tells ${member.name}`}
      onPress={onFind}
    />
  );
}
