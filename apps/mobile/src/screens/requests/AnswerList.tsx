import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import type { Member } from '../../circles/circle';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { SharingBadge } from '../../components/SharingBadge';
import { useMembers } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { useSharingState } from '../../hooks/use-sharing-state';
import type { Answer, Request } from '../../requests/request';
import { spotName } from '../../requests/request-words';
import { formatMoment } from '../../words/format';

export function AnswerList({ ask }: { ask: Request }): ReactNode {
  return useMembers()
    .filter(({ id }) => ask.askedIds.includes(id))
    .map((member) => <AnswerRow key={member.id} member={member} answer={ask.answers[member.id]} />);
}

function AnswerRow({ member, answer }: { member: Member; answer?: Answer }): ReactNode {
  const { state } = useSharingState(member);
  const now = useNow();
  const badge = state !== 'active' && <SharingBadge state={state} />;
  return (
    <Row
      title={member.isMe ? `${member.name} (you)` : member.name}
      detail={answer ? `${spotName(answer.spot)} · ${formatMoment(answer.ts, now)}` : 'No answer'}
      leading={<Avatar person={member} isGrey={!answer} />}
      trailing={answer ? <Icon glyph={CircleCheck} tone="action" /> : badge}
    />
  );
}
