import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { nameOf, type Member } from '../../circles/circle';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Row';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';

export function LostPhoneRow({ member }: { member: Member }): ReactNode {
  const { membership } = useApp();
  const circle = useCircle();
  const [marking, setMarking] = useState<'lost' | 'found'>();
  const { id, name, lostBy, isMe } = member;
  const close = (): void => setMarking(undefined);

  if (lostBy && !isMe && lostBy !== circle.myId) {
    const marker = nameOf(circle, lostBy);
    return (
      <Row
        glyph={Smartphone}
        title={`Marked lost by ${marker}`}
        detail={`Only ${name} or ${marker} can mark it found.`}
      />
    );
  }

  return (
    <>
      {lostBy && (
        <Row glyph={Smartphone} title="Mark phone found" onPress={() => setMarking('found')} />
      )}
      {!lostBy && !isMe && (
        <Row glyph={Smartphone} title="Mark phone lost" onPress={() => setMarking('lost')} />
      )}
      {marking === 'lost' && (
        <ConfirmSheet
          title={`Mark ${name}'s phone lost?`}
          consequence={`It will share its location every 2 minutes, even if paused, and Homeport will lock on it. Everyone in ${circle.name}, ${name} included, will see that you did this.`}
          confirmLabel="Mark lost"
          onConfirm={() => membership.setLost(circle.id, id, true)}
          onClose={close}
        />
      )}
      {marking === 'found' && (
        <ConfirmSheet
          title="Mark this phone found?"
          consequence={`Its sharing goes back to how it was, and everyone in ${circle.name} is told.`}
          confirmLabel="Mark found"
          onConfirm={() => membership.setLost(circle.id, id, false)}
          onClose={close}
        />
      )}
    </>
  );
}
