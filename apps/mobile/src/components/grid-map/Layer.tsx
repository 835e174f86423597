import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { CameraContext } from './camera';

/** A drawing as large as the map, which lets touches through. */
export function Layer({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useContext(CameraContext);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
