import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { membersOf, type Circle } from '../../circles/circle';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { useUnreadBadge } from '../../hooks/use-unread-badge';
import { formatCount } from '../../words/format';
import { RenameCircleForm } from './RenameCircleForm';

interface CircleSwitcherSheetProps {
  onNewCircle(): void;
  onJoinCircle(): void;
  onClose(): void;
}

export function CircleSwitcherSheet(props: CircleSwitcherSheetProps): ReactNode {
  const { onNewCircle, onJoinCircle, onClose } = props;
  const { circles } = useApp();
  const all = useStore(circles.store, (state) => state.circles);
  const selected = useCircle();
  const [isRenaming, setRenaming] = useState(false);

  function closeThen(next: () => void): void {
    onClose();
    next();
  }

  if (isRenaming) {
    return (
      <Sheet title="Rename circle" lead="Everyone in it will see the new name." onClose={onClose}>
        <RenameCircleForm onDone={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet title="Your circles" onClose={onClose}>
      {all.map((circle) => (
        <CircleRow
          key={circle.id}
          circle={circle}
          isChosen={circle.id === selected.id}
          onChoose={() => closeThen(() => circles.select(circle.id))}
        />
      ))}
      <Row glyph={Pencil} title="Rename this circle" onPress={() => setRenaming(true)} />
      <Row glyph={Plus} title="Create circle" onPress={() => closeThen(onNewCircle)} />
      <Row glyph={Ticket} title="Join with invite" onPress={() => closeThen(onJoinCircle)} />
    </Sheet>
  );
}

interface CircleRowProps {
  circle: Circle;
  isChosen: boolean;
  onChoose(): void;
}

function CircleRow({ circle, ...choice }: CircleRowProps): ReactNode {
  const people = formatCount(membersOf(circle).length, 'person', 'people');
  const unread = useUnreadBadge(circle.id);
  return (
    <ChoiceRow
      {...choice}
      title={circle.name}
      detail={unread ? `${people} · ${unread} unread` : people}
    />
  );
}
