import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '../circles/profile';
import { INK, MEMBER_COLORS, STALE_GREY } from '../theme/palettes';
import { RADIUS } from '../theme/tokens';
import { initialOf } from '../words/initial';
import { Text } from './Text';

export const AVATAR_SIZES = {
  small: { side: 28, radius: RADIUS.control, variant: 'detailStrong' },
  medium: { side: 40, radius: RADIUS.avatar, variant: 'barTitle' },
  large: { side: 64, radius: RADIUS.sheet, variant: 'headline' },
} as const;

interface AvatarProps {
  person: Pick<Profile, 'name' | 'color'>;
  size?: keyof typeof AVATAR_SIZES;
  isGrey?: boolean;
}

export function Avatar({ person, size = 'medium', isGrey }: AvatarProps): ReactNode {
  const { side, radius, variant } = AVATAR_SIZES[size];
  const backgroundColor = isGrey ? STALE_GREY : MEMBER_COLORS[person.color];
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: side, height: side, borderRadius: radius, backgroundColor }]}
    >
      <Text variant={variant} allowFontScaling={false} style={styles.initial}>
        {initialOf(person.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderColor: INK },
  initial: { color: INK },
});
