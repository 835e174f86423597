import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../hooks/use-app';
import { useLook } from '../hooks/use-look';
import { paletteOf } from './circle-colors';
import { PaletteContext } from './palette-context';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { appearance } = useStore(useApp().preferences);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  return (
    <PaletteContext value={paletteOf(useLook().color, isDark)}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaletteContext>
  );
}
