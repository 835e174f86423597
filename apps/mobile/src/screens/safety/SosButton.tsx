import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/use-app';
import { SOS_HOLD_MS } from '../../safety/sos';
import { usePalette } from '../../theme/palette-context';
import { ALARM_FILL } from '../../theme/palettes';
import { SPACE } from '../../theme/tokens';
import { CountdownRing } from './CountdownRing';

interface SosButtonProps {
  side: number;
  onHeld(): void;
  /** Lets a page that scrolls keep still, or a shaking finger would end the hold. */
  onHoldChange?(isHolding: boolean): void;
}

/** A screen reader cannot hold it, so there a double tap does the same. */
export function SosButton({ side, onHeld, onHoldChange }: SosButtonProps): ReactNode {
  const { clock } = useApp();
  const borderColor = usePalette().alarm;
  const [dueTs, setDueTs] = useState<number>();
  const backgroundColor = dueTs ? ALARM_FILL.pressed : ALARM_FILL.fill;

  function setHolding(isHolding: boolean): void {
    setDueTs(isHolding ? clock.now() + SOS_HOLD_MS : undefined);
    onHoldChange?.(isHolding);
  }

  const finish = useEffectEvent(() => {
    setHolding(false);
    onHeld();
  });
  useEffect(() => {
    if (dueTs === undefined) return;
    const cancel = clock.after(dueTs - clock.now(), () => finish());
    return () => cancel();
  }, [dueTs, clock]);

  return (
    <Pressable
      role="button"
      aria-label="Send SOS"
      accessibilityHint="Starts a 5 second countdown that you can cancel"
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onHeld()}
      onAccessibilityTap={() => onHeld()}
      cancelable={false}
      pressRetentionOffset={side / 2}
      onPressIn={() => setHolding(true)}
      onPressOut={() => setHolding(false)}
      style={[
        styles.disc,
        { width: side, height: side, borderRadius: side / 2, backgroundColor, borderColor },
      ]}
    >
      {/* The touch must not land on a child, which is replaced while the finger is down. */}
      <View style={styles.face}>
        {dueTs ? (
          <CountdownRing dueTs={dueTs} totalMs={SOS_HOLD_MS} side={side - SPACE.xl} haptic="tick" />
        ) : (
          <>
            <Text variant="code" allowFontScaling={false} style={styles.label}>
              SOS
            </Text>
            <Text variant="detailStrong" allowFontScaling={false} style={styles.label}>
              Hold 3 seconds
            </Text>
          </>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  disc: { justifyContent: 'center', borderWidth: 2 },
  face: { alignItems: 'center', pointerEvents: 'none' },
  label: { color: ALARM_FILL.text },
});
