import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Member } from '../../circles/circle';
import { useViews } from '../../hooks/use-app';
import { useNow } from '../../hooks/use-now';
import { usePosition } from '../../hooks/use-position';
import { freshnessLabel, isStale } from '../../location/freshness';
import { usePalette } from '../../theme/palette-context';
import { MEMBER_COLORS, STALE_GREY } from '../../theme/palettes';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Avatar } from '../Avatar';
import { SharingBadge } from '../SharingBadge';
import { Text } from '../Text';
import type { FanSlot } from './fan-out';

const WIDTH = 76;
const HEIGHT = 72;
const BADGE_HEIGHT = 28;

interface MemberPinProps {
  member: Member;
  /** Its place among the pins of people who are together. */
  slot?: FanSlot;
  onPress?(): void;
}

export function MemberPin({
  member,
  slot = { column: 0, row: 0 },
  onPress,
}: MemberPinProps): ReactNode {
  const { Marker, Disc } = useViews().map;
  const palette = usePalette();
  const position = usePosition(member.id);
  const now = useNow();
  if (!position) return null;

  const isGrey = isStale(position.ts, now);
  const isLost = member.lostBy !== null;
  const color = isGrey ? STALE_GREY : MEMBER_COLORS[member.color];
  const freshness = freshnessLabel(position.ts, now);
  const label = `${member.name} on the map, ${freshness}${isLost ? ', phone lost' : ''}`;
  const height = isLost ? HEIGHT + BADGE_HEIGHT : HEIGHT;

  return (
    <>
      <Disc centre={position} radiusM={position.accuracyM} color={color} />
      <Marker
        at={position}
        width={WIDTH}
        height={height}
        anchor={{ x: WIDTH / 2 - slot.column * WIDTH, y: height + slot.row * HEIGHT }}
        label={label}
        drawingKey={`${label} ${color} ${palette.panel}`}
        onPress={onPress}
      >
        <View style={styles.pin}>
          {isLost && <SharingBadge state="lost" />}
          <View
            style={[styles.tag, { backgroundColor: palette.panel, borderColor: palette.divider }]}
          >
            <Text
              variant="tag"
              tone={isGrey ? 'secondary' : 'text'}
              allowFontScaling={false}
              numberOfLines={1}
            >
              {freshness}
            </Text>
          </View>
          <Avatar person={member} isGrey={isGrey} />
          <View style={[styles.tip, { borderTopColor: palette.text }]} />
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
    borderTopWidth: 8,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
});
