import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { usePalette } from '../theme/palette-context';

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.isDark,
      colors: {
        primary: palette.action,
        background: palette.page,
        card: palette.panel,
        text: palette.text,
        border: palette.divider,
        notification: palette.action,
      },
    }),
    [palette],
  );
}
