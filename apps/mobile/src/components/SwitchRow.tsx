import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/palette-context';
import { RADIUS, SPACE } from '../theme/tokens';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'glyph'> {
  isOn: boolean;
  onChange(isOn: boolean): unknown;
}

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactNode {
  const { action, onAction, outline } = usePalette();
  const track = isOn
    ? [styles.on, { backgroundColor: action, borderColor: action }]
    : { borderColor: outline };
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, track]}>
          <View style={[styles.thumb, { backgroundColor: isOn ? onAction : outline }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: SPACE.xs, borderWidth: 2, borderRadius: RADIUS.sheet },
  on: { alignItems: 'flex-end' },
  thumb: { width: SPACE.xl, height: SPACE.xl, borderRadius: RADIUS.avatar },
});
