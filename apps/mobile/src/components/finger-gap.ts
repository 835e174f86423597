import type { GestureResponderEvent } from 'react-native';

/** How far apart two fingers are, if there are two. */
export function fingerGap({ nativeEvent }: GestureResponderEvent): number | undefined {
  const [first, second] = nativeEvent.touches;
  return first && second && Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY);
}
