import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { callLabel, type EmergencyLine } from '../../safety/emergency-numbers';
import { SPACE } from '../../theme/tokens';
import { callLink } from '../../words/links';
import { useEmergencyNumbers } from './use-emergency-numbers';

export function EmergencyCallButtons({ variant }: { variant: 'filled' | 'outline' }): ReactNode {
  const { otherApps } = useApp().ports;
  const call = useAction((line: EmergencyLine) => otherApps.open(callLink(line.number)));
  const [main, ...others] = useEmergencyNumbers().lines;

  return (
    <>
      <ErrorText message={call.error} />
      {others.length > 0 && (
        <View style={styles.others}>
          {others.map((line) => (
            <Button
              key={callLabel(line)}
              label={callLabel(line)}
              variant="outline"
              style={styles.other}
              onPress={() => call.run(line)}
            />
          ))}
        </View>
      )}
      {main && (
        <Button
          label={callLabel(main)}
          glyph={Phone}
          variant={variant}
          onPress={() => call.run(main)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  others: { flexDirection: 'row', gap: SPACE.sm },
  other: { flexGrow: 1, flexShrink: 1 },
});
