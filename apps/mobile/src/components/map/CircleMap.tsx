import { useMemo, type ReactNode } from 'react';
import type { MapStyle } from '../../billing/circle-look';
import { useViews } from '../../hooks/use-app';
import { useLook } from '../../hooks/use-look';
import type { MapSurfaceProps } from '../../ports/views/map-kit';
import { mapColorsOf, mapStyleRules } from '../../theme/map-styles';
import { usePalette } from '../../theme/palette-context';

interface CircleMapProps extends Omit<MapSurfaceProps, 'styleRules'> {
  /** A style to try on, in place of the circle's. */
  previewStyle?: MapStyle;
}

/** A map in the circle's style. It fills its parent. */
export function CircleMap({ previewStyle, ...props }: CircleMapProps): ReactNode {
  const { Surface } = useViews().map;
  const { mapStyle } = useLook();
  const colors = mapColorsOf(previewStyle ?? mapStyle, usePalette().isDark);
  const styleRules = useMemo(() => mapStyleRules(colors), [colors]);
  return <Surface {...props} styleRules={styleRules} />;
}
