import Scan from 'lucide-react-native/icons/scan';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { CircleMap } from '../../components/map/CircleMap';
import { PlaceDiscs } from '../../components/map/PlaceDisc';
import { useMembers } from '../../hooks/use-circle';
import { MIN_HEIGHT, SPACE } from '../../theme/tokens';
import { DragSheet, HANDLE_HEIGHT } from './DragSheet';
import { FannedPin } from './FannedPin';
import { InvitePrompt } from './InvitePrompt';
import { MemberRow } from './MemberRow';
import { useFamilyFrame } from './use-family-frame';

const INVITE_PROMPT_HEIGHT = 150;

interface FamilyMapProps {
  onMember(memberId: string): void;
  onInvite(): void;
  /** Another button to float over the map. */
  menu: ReactNode;
}

/** The pins, with the list of members over them. */
export function FamilyMap({ onMember, onInvite, menu }: FamilyMapProps): ReactNode {
  const members = useMembers();
  const { frame, fitEveryone } = useFamilyFrame();
  const [height, setHeight] = useState(0);
  const isAlone = members.length === 1;
  const rowsHeight = HANDLE_HEIGHT + members.length * MIN_HEIGHT.row;
  const restingHeight = isAlone
    ? rowsHeight + INVITE_PROMPT_HEIGHT
    : Math.min(rowsHeight, height * 0.44);

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
    >
      <CircleMap frame={frame} bottomInset={restingHeight}>
        <PlaceDiscs />
        {members.map((member) => (
          <FannedPin key={member.id} member={member} onPress={() => onMember(member.id)} />
        ))}
      </CircleMap>
      <View style={styles.buttons}>
        <IconButton glyph={Scan} label="Show everyone" isFloating onPress={fitEveryone} />
        {!isAlone && menu}
      </View>
      <DragSheet
        restingHeight={restingHeight}
        fullHeight={Math.max(restingHeight, height - SPACE.sm)}
      >
        {members.map((member) => (
          <MemberRow key={member.id} member={member} onPress={() => onMember(member.id)} />
        ))}
        {isAlone && <InvitePrompt onInvite={onInvite} />}
      </DragSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  buttons: { position: 'absolute', gap: SPACE.sm, top: SPACE.sm, right: SPACE.sm },
});
