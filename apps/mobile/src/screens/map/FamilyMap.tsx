import Scan from 'lucide-react-native/icons/scan';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Member } from '../../circles/circle';
import { CircleMap } from '../../components/map/CircleMap';
import { MemberPins } from '../../components/map/MemberPins';
import { PlaceDiscs } from '../../components/map/PlaceDisc';
import { SmallButton } from '../../components/SmallButton';
import { useOpenAlerts } from '../../hooks/use-alerts';
import { useMembers } from '../../hooks/use-circle';
import { MIN_HEIGHT, SPACE } from '../../theme/tokens';
import { DragSheet, HANDLE_HEIGHT } from './DragSheet';
import { InvitePrompt } from './InvitePrompt';
import { MemberRow } from './MemberRow';
import { NoPins } from './NoPins';
import { TogetherSheet } from './TogetherSheet';
import { useFamilyFrame } from './use-family-frame';

const INVITE_PROMPT_HEIGHT = 144;

interface FamilyMapProps {
  onMember(memberId: string): void;
  onInvite(): void;
  /** Another button for the top of the list. */
  menu: ReactNode;
}

/** The pins, with the list of members over them. */
export function FamilyMap({ onMember, onInvite, menu }: FamilyMapProps): ReactNode {
  const members = useMembersInTroubleFirst();
  const { frame, fitEveryone } = useFamilyFrame();
  const [height, setHeight] = useState(0);
  const [togetherIds, setTogetherIds] = useState<string[]>();
  const isAlone = members.length === 1;
  const hasPins = frame.length > 0;
  const rowsHeight = HANDLE_HEIGHT + members.length * MIN_HEIGHT.row;
  const restingHeight = isAlone
    ? Math.min(rowsHeight + INVITE_PROMPT_HEIGHT, height)
    : Math.min(rowsHeight, height * 0.46);

  function openPin(onThePin: Member[]): void {
    const [first, second] = onThePin;
    if (first && !second) onMember(first.id);
    else setTogetherIds(onThePin.map(({ id }) => id));
  }

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
    >
      {hasPins ? (
        <CircleMap frame={frame} bottomInset={restingHeight}>
          <PlaceDiscs />
          <MemberPins members={members} onPress={openPin} />
        </CircleMap>
      ) : (
        <NoPins bottomInset={restingHeight} />
      )}
      <DragSheet
        restingHeight={restingHeight}
        fullHeight={Math.max(restingHeight, height - SPACE.sm)}
        leading={hasPins && <SmallButton glyph={Scan} label="Show all" onPress={fitEveryone} />}
        trailing={!isAlone && menu}
      >
        {members.map((member) => (
          <MemberRow key={member.id} member={member} onPress={() => onMember(member.id)} />
        ))}
        {isAlone && <InvitePrompt onInvite={onInvite} />}
      </DragSheet>
      {togetherIds && (
        <TogetherSheet
          members={members.filter(({ id }) => togetherIds.includes(id))}
          onMember={onMember}
          onClose={() => setTogetherIds(undefined)}
        />
      )}
    </View>
  );
}

function useMembersInTroubleFirst(): Member[] {
  const alerts = useOpenAlerts();
  const members = useMembers();
  const inTrouble = members.filter(({ id }) => alerts.some(({ memberId }) => memberId === id));
  return [...new Set([...inTrouble, ...members])];
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' } });
