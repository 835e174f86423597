import Compass from 'lucide-react-native/icons/compass';
import Hospital from 'lucide-react-native/icons/hospital';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Member } from '../../circles/circle';
import { ErrorText } from '../../components/ErrorText';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { usePosition } from '../../hooks/use-position';
import { usePalette } from '../../theme/palette-context';
import { SPACE } from '../../theme/tokens';
import { callLink, directionsLink } from '../../words/links';
import { KIND_GLYPHS } from '../requests/kind-glyphs';
import { useAsk } from '../requests/use-ask';
import { ActionTile } from './ActionTile';

interface MemberActionsProps {
  member: Member;
  onFind(): void;
  onHelpNear(): void;
  onRequest(requestId: string): void;
}

/** What cannot wait for a scroll past another member's stops. */
export function MemberActions(props: MemberActionsProps): ReactNode {
  const { id, phone } = props.member;
  const { otherApps, platform } = useApp().ports;
  const position = usePosition(id);
  const open = useAction(otherApps.open);
  const ask = useAsk(props.onRequest, id);

  return (
    <View style={[styles.actions, { borderColor: usePalette().divider }]}>
      <View style={styles.tiles}>
        {phone !== undefined && (
          <ActionTile glyph={Phone} label="Call" onPress={() => open.run(callLink(phone))} />
        )}
        {position && (
          <ActionTile
            glyph={Navigation}
            label="Directions"
            onPress={() => open.run(directionsLink(platform, position))}
          />
        )}
        <ActionTile glyph={Compass} label="Find" onPress={props.onFind} />
        <ActionTile glyph={KIND_GLYPHS.checkin} label="Ask to check in" onPress={ask.run} />
        <ActionTile glyph={Hospital} label="Help near them" onPress={props.onHelpNear} />
      </View>
      <ErrorText message={open.error ?? ask.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACE.sm, padding: SPACE.md, borderBottomWidth: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
