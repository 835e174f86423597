import { useMemo, type ReactNode } from 'react';
import { useViews } from '../../hooks/use-app';
import type { MapSurfaceProps } from '../../ports/views/map-kit';
import { mapStyleRules, STANDARD_MAP } from '../../theme/map-styles';
import { usePalette } from '../../theme/palette-context';

/** A map in the circle's style. It fills its parent. */
export function CircleMap(props: Omit<MapSurfaceProps, 'styleRules'>): ReactNode {
  const { Surface } = useViews().map;
  const colors = STANDARD_MAP[usePalette().isDark ? 'dark' : 'light'];
  const styleRules = useMemo(() => mapStyleRules(colors), [colors]);
  return <Surface {...props} styleRules={styleRules} />;
}
