import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Member } from '../../circles/circle';
import { useViews } from '../../hooks/use-app';
import { KIND_WORDS } from '../../safety/alert-words';
import { usePalette } from '../../theme/palette-context';
import { MEMBER_COLORS, STALE_GREY } from '../../theme/palettes';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AlertBadge } from '../AlertBadge';
import { Avatar, AVATAR_SIZES } from '../Avatar';
import { SharingBadge } from '../SharingBadge';
import { Text } from '../Text';
import { Huddle, huddleSize } from './Huddle';
import { speakerOf, useFaces, type Face } from './use-faces';

const TAG = { width: 76, height: 24 };
const BADGE_HEIGHT = 32;
const TIP_HEIGHT = 8;

function spoken({ member, freshness, isLost, alert }: Face): string {
  const facts = [freshness, alert && KIND_WORDS[alert.kind].name, isLost && 'phone lost'];
  return [`${member.name} on the map`, ...facts].filter(Boolean).join(', ');
}

function colorOf({ member, isGrey }: Face): string {
  return isGrey ? STALE_GREY : MEMBER_COLORS[member.color];
}

function sizeOf(people: number, hasBadge: boolean): { width: number; height: number } {
  const { side } = AVATAR_SIZES.medium;
  const head = people > 1 ? huddleSize(people) : { width: side, height: side };
  return {
    width: Math.max(TAG.width, head.width),
    height: (hasBadge ? BADGE_HEIGHT : 0) + TAG.height + head.height + TIP_HEIGHT,
  };
}

/** The pin of one member, or of several who are together. */
export function Pin({ members, onPress }: { members: Member[]; onPress?(): void }): ReactNode {
  const { Marker, Disc } = useViews().map;
  const { panel, divider, text } = usePalette();
  const faces = useFaces(members);
  const speaker = speakerOf(faces);
  if (!speaker) return null;

  const { member, position, freshness, isGrey, isLost, alert } = speaker;
  const badge = alert ? <AlertBadge alert={alert} /> : isLost && <SharingBadge state="lost" />;
  const size = sizeOf(faces.length, Boolean(badge));
  const label = faces.map(spoken).join('. ');

  return (
    <>
      <Disc centre={position} radiusM={position.accuracyM} color={colorOf(speaker)} />
      <Marker
        at={position}
        {...size}
        anchor={{ x: size.width / 2, y: size.height }}
        label={label}
        drawingKey={[label, panel, ...faces.map(colorOf)].join()}
        isOnTop={Boolean(badge)}
        onPress={onPress}
      >
        <View style={styles.pin}>
          {badge}
          <View style={[styles.tag, { backgroundColor: panel, borderColor: divider }]}>
            <Text
              variant="tag"
              tone={isGrey ? 'secondary' : 'text'}
              allowFontScaling={false}
              numberOfLines={1}
            >
              {freshness}
            </Text>
          </View>
          {faces.length > 1 ? <Huddle faces={faces} /> : <Avatar person={member} isGrey={isGrey} />}
          <View style={[styles.tip, { borderTopColor: text }]} />
        </View>
      </Marker>
    </>
  );
}

const styles = StyleSheet.create({
  pin: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  tag: {
    marginVertical: 2,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
  },
  tip: {
    borderTopWidth: TIP_HEIGHT,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
});
