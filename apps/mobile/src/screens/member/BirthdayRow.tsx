import Cake from 'lucide-react-native/icons/cake';
import { useState, type ReactNode } from 'react';
import { formatBirthday, nextReminderTs } from '../../circles/birthday-dates';
import type { Member } from '../../circles/circle';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useNow } from '../../hooks/use-now';
import { formatClock } from '../../words/format';

interface BirthdayRowProps {
  member: Member;
  onEditProfile(): void;
}

function reminderWords({ name, birthday }: Member, now: number): string {
  if (!birthday) {
    return `${name} hasn't added a birthday. Once they add it to their profile in Settings, you'll get a reminder on the day.`;
  }
  const ts = nextReminderTs(birthday, now);
  const day = new Date(ts).toLocaleDateString(undefined, {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
  });
  return `We'll remind you on ${day} at ${formatClock(ts)}.`;
}

export function BirthdayRow({ member, onEditProfile }: BirthdayRowProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const now = useNow();
  return (
    <>
      <Row
        glyph={Cake}
        title="Birthday"
        detail={member.birthday ? formatBirthday(member.birthday) : 'Not added'}
        onPress={member.isMe ? onEditProfile : () => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={`${member.name}'s birthday`}
          lead={reminderWords(member, now)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
