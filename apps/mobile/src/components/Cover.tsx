import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

const CoveredContext = createContext(false);

export function useIsCovered(): boolean {
  return useContext(CoveredContext);
}

interface CoverProps {
  /** What to show instead of the children, if anything. */
  with: ReactNode;
  children: ReactNode;
}

/** Hides the app behind the lock or the crash prompt. It stays mounted, so nothing typed is lost. */
export function Cover({ with: cover, children }: CoverProps): ReactNode {
  const hasCover = Boolean(cover);
  const isCovered = useIsCovered() || hasCover;
  useEffect(() => {
    if (hasCover) Keyboard.dismiss();
  }, [hasCover]);

  return (
    <View style={styles.fill}>
      {/* Or the native view would come and go with `aria-hidden`, detaching every screen in it. */}
      <View collapsable={false} style={styles.fill} aria-hidden={hasCover}>
        <CoveredContext value={isCovered}>{children}</CoveredContext>
      </View>
      {hasCover && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
