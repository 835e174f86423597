import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { LatLon } from '@homeport/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../hooks/use-action';
import { useApp } from '../hooks/use-app';
import { SPACE } from '../theme/tokens';
import { callLink, directionsLink } from '../words/links';
import { Button } from './Button';
import { ErrorText } from './ErrorText';

/** Call and Directions, side by side, each only if there is somewhere for it to lead. */
export function ReachButtons({ phone, at }: { phone?: string; at?: LatLon }): ReactNode {
  const { otherApps, platform } = useApp().ports;
  const open = useAction(otherApps.open);
  return (
    <>
      <View style={styles.buttons}>
        {phone !== undefined && (
          <Button
            label="Call"
            glyph={Phone}
            variant="outline"
            style={styles.button}
            onPress={() => open.run(callLink(phone))}
          />
        )}
        {at && (
          <Button
            label="Directions"
            glyph={Navigation}
            variant="outline"
            style={styles.button}
            onPress={() => open.run(directionsLink(platform, at))}
          />
        )}
      </View>
      <ErrorText message={open.error} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
