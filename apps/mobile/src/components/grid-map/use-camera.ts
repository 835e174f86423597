import type { LatLon } from '@homeport/shared';
import { useMemo, useRef, useState } from 'react';
import { PanResponder, type GestureResponderHandlers } from 'react-native';
import { fingerGap } from '../finger-gap';
import { fitCamera, unproject, type Camera } from './camera';

const DRAG_FROM_POINTS = 4;

/** A camera that fits `frame`, until the user drags or pinches it. */
export function useCamera(
  frame: LatLon[],
  size: { width: number; height: number },
  bottomInset: number,
): { camera: Camera; handlers: GestureResponderHandlers } {
  const fitted = useMemo(() => fitCamera(frame, size, bottomInset), [frame, size, bottomInset]);
  const [moved, setMoved] = useState<{ frame: LatLon[]; camera: Camera }>();
  const camera = useMemo(
    () => (moved?.frame === frame ? { ...moved.camera, ...size } : fitted),
    [moved, frame, size, fitted],
  );
  const shown = useRef({ frame, camera });
  shown.current = { frame, camera };

  const [responder] = useState(() => {
    let start = camera;
    let startGap: number | undefined;
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy, numberActiveTouches }) =>
        numberActiveTouches > 1 || Math.hypot(dx, dy) > DRAG_FROM_POINTS,
      onPanResponderGrant() {
        start = shown.current.camera;
        startGap = undefined;
      },
      onPanResponderMove(event, { dx, dy }) {
        const gap = fingerGap(event);
        startGap ??= gap;
        const metresPerPoint =
          gap && startGap
            ? (start.metresPerPoint * startGap) / gap
            : shown.current.camera.metresPerPoint;
        const centre = unproject(start, { x: start.middle.x - dx, y: start.middle.y - dy });
        setMoved({ frame: shown.current.frame, camera: { ...start, centre, metresPerPoint } });
      },
    });
  });

  return { camera, handlers: responder.panHandlers };
}
