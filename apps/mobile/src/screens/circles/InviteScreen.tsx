import { TIER_LIMITS } from '@homeport/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Centrepiece } from '../../components/Centrepiece';
import { CeremonyScreen } from '../../components/CeremonyScreen';
import { ErrorText } from '../../components/ErrorText';
import { Halo } from '../../components/Halo';
import { Icon } from '../../components/Icon';
import { Loading } from '../../components/Loading';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { useCircle, useLimits, useMembers } from '../../hooks/use-circle';
import { InviteTicket } from './InviteTicket';

interface InviteScreenProps {
  onDone(): void;
  onSubscribe(): void;
}

export function InviteScreen(props: InviteScreenProps): ReactNode {
  const members = useMembers();
  const [knownIds] = useState(members.map((member) => member.id));
  const newcomer = members.find((member) => !knownIds.includes(member.id));
  if (!newcomer) return <InviteCode {...props} />;

  return (
    <CeremonyScreen
      title={`${newcomer.name} has joined`}
      lead="You can now see each other on the map. The next person needs a new code."
      footer={<Button label="Done" onPress={props.onDone} />}
    >
      <Halo>
        <Avatar person={newcomer} size="large" />
      </Halo>
    </CeremonyScreen>
  );
}

function InviteCode({ onDone, onSubscribe }: InviteScreenProps): ReactNode {
  const { invites } = useApp();
  const circle = useCircle();
  const isFull = circle.seats.length >= useLimits().members;
  const [code, setCode] = useState<string>();
  const create = useAction(async () => setCode(await invites.create(circle.id)));
  const share = useAction(invites.share);
  const createOnOpening = useEffectEvent(() => void create.run());
  useEffect(() => createOnOpening(), []);

  return (
    <CeremonyScreen
      title="Invite your family"
      lead="Only your circle can see where you are. This code works once, for 24 hours, so send it to one person you trust."
      footer={
        <>
          <ErrorText message={create.error ?? share.error} />
          <Button label="Not now" variant="outline" onPress={onDone} />
          {create.error ? (
            <Button label="Try again" onPress={create.run} />
          ) : (
            <Button label="Share code" isDisabled={!code} onPress={() => code && share.run(code)} />
          )}
        </>
      }
    >
      {create.isBusy && <Loading label="Making a code…" />}
      {create.error !== undefined && (
        <Halo>
          <Icon glyph={CloudOff} size="huge" />
        </Halo>
      )}
      {code !== undefined && (
        <Centrepiece>
          <InviteTicket code={code} />
        </Centrepiece>
      )}
      {isFull && (
        <Text variant="detail" tone="caution" isCentred>
          This circle is full, so the code works only once there is room.
        </Text>
      )}
      {isFull && circle.seats.length < TIER_LIMITS.pro.members && (
        <Button
          label={`Make room for ${TIER_LIMITS.pro.members}`}
          variant="quiet"
          onPress={onSubscribe}
        />
      )}
    </CeremonyScreen>
  );
}
