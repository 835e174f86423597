import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button for a cover, or it would work the screens hidden underneath. */
export function useBackButton(onPress?: () => void): void {
  const press = useEffectEvent(() => {
    onPress?.();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => press());
    return () => subscription.remove();
  }, []);
}
