import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../hooks/use-app';
import { PaletteContext } from './palette-context';
import { DARK, LIGHT } from './palettes';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { appearance } = useStore(useApp().preferences);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  return (
    <PaletteContext value={isDark ? DARK : LIGHT}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaletteContext>
  );
}
