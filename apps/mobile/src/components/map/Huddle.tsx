import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/palette-context';
import { RADIUS } from '../../theme/tokens';
import { Avatar, AVATAR_SIZES } from '../Avatar';
import { Text } from '../Text';
import type { Face } from './use-faces';

const PER_ROW = 4;
const MOST_TILES = 2 * PER_ROW;
const GAP = 2;
const EDGE = 2;
const { side: TILE } = AVATAR_SIZES.small;

export function huddleSize(people: number): { width: number; height: number } {
  const tiles = Math.min(people, MOST_TILES);
  const rows = Math.ceil(tiles / PER_ROW);
  const span = (count: number): number => count * (TILE + GAP) + GAP + 2 * EDGE;
  return { width: span(Math.ceil(tiles / rows)), height: span(rows) };
}

/** The head of a pin that several people share. */
export function Huddle({ faces }: { faces: Face[] }): ReactNode {
  const { panel, text } = usePalette();
  const shown = faces.length > MOST_TILES ? faces.slice(0, MOST_TILES - 1) : faces;
  const colors = { backgroundColor: panel, borderColor: text };
  return (
    <View style={[styles.huddle, huddleSize(faces.length), colors]}>
      {shown.map(({ member, isGrey }) => (
        <Avatar key={member.id} person={member} size="small" isGrey={isGrey} />
      ))}
      {shown.length < faces.length && (
        <Text variant="tag" isCentred allowFontScaling={false} style={styles.more}>
          +{faces.length - shown.length}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  huddle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    borderWidth: EDGE,
    borderRadius: RADIUS.avatar,
  },
  more: { width: TILE },
});
