import type { Clock } from '@homeport/shared';
import { useState } from 'react';
import { Animated, PanResponder, type ImageStyle, type ViewProps } from 'react-native';
import { fingerGap } from '../../components/finger-gap';
import { useApp } from '../../hooks/use-app';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MS = 300;
const TAP_WITHIN_POINTS = 8;

interface Zoom {
  /** For the view that the fingers touch. */
  stage: ViewProps;
  style: Animated.WithAnimatedObject<ImageStyle>;
}

/** Pinch or double-tap to zoom, and drag to look around. */
export function useZoom(): Zoom {
  const { clock } = useApp();
  const [zoom] = useState(() => createZoom(clock));
  return zoom;
}

function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

function createZoom(clock: Clock): Zoom {
  const scale = new Animated.Value(1);
  const shift = new Animated.ValueXY();
  let size = { width: 0, height: 0 };
  let view = { scale: 1, x: 0, y: 0 };
  let lastMove: { dx: number; dy: number; gap?: number } = { dx: 0, dy: 0 };
  let lastTapTs = 0;

  function show(wanted: typeof view): void {
    const by = clamp(wanted.scale, 1, MAX_SCALE);
    const spareX = (size.width * (by - 1)) / 2;
    const spareY = (size.height * (by - 1)) / 2;
    view = { scale: by, x: clamp(wanted.x, -spareX, spareX), y: clamp(wanted.y, -spareY, spareY) };
    scale.setValue(view.scale);
    shift.setValue(view);
  }

  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderGrant: () => (lastMove = { dx: 0, dy: 0 }),
    onPanResponderMove(event, { dx, dy }) {
      const gap = fingerGap(event);
      const growth = gap && lastMove.gap ? gap / lastMove.gap : 1;
      show({
        scale: view.scale * growth,
        x: view.x + dx - lastMove.dx,
        y: view.y + dy - lastMove.dy,
      });
      lastMove = { dx, dy, gap };
    },
    onPanResponderRelease(_event, { dx, dy }) {
      if (Math.hypot(dx, dy) > TAP_WITHIN_POINTS) return;
      const isDoubleTap = clock.now() - lastTapTs < DOUBLE_TAP_MS;
      if (isDoubleTap) show({ scale: view.scale > 1 ? 1 : DOUBLE_TAP_SCALE, x: 0, y: 0 });
      lastTapTs = isDoubleTap ? 0 : clock.now();
    },
  });

  return {
    stage: { ...panHandlers, onLayout: ({ nativeEvent }) => (size = nativeEvent.layout) },
    style: { transform: [...shift.getTranslateTransform(), { scale }] },
  };
}
