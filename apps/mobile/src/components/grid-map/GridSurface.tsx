import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { MapSurfaceProps } from '../../ports/views/map-kit';
import { BlankGrid } from './BlankGrid';
import { CameraContext, unproject } from './camera';
import { useCamera } from './use-camera';

interface GridSurfaceProps extends MapSurfaceProps {
  ground?: ReactNode;
}

export function GridSurface(props: GridSurfaceProps): ReactNode {
  const { frame, bottomInset = 0, isStill, onPress, children, ground = <BlankGrid /> } = props;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { camera, handlers } = useCamera(frame, size, bottomInset);

  function press({ nativeEvent }: GestureResponderEvent): void {
    onPress?.(unproject(camera, { x: nativeEvent.locationX, y: nativeEvent.locationY }));
  }

  return (
    <View
      style={styles.surface}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is hidden behind another has no size, and should keep its camera.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
      {...(isStill ? {} : handlers)}
    >
      <CameraContext value={camera}>
        {ground}
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => onPress !== undefined}
          onResponderRelease={press}
        />
        {children}
      </CameraContext>
    </View>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, overflow: 'hidden' } });
