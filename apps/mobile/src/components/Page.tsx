import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { usePalette } from '../theme/palette-context';

/** The ground of every screen. It pads on Android too, where an edge-to-edge app is not resized. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  const backgroundColor = usePalette().page;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { backgroundColor }]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
