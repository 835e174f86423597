import { usePreventRemove } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CeremonyScreen } from '../../components/CeremonyScreen';
import { ErrorText } from '../../components/ErrorText';
import { Field } from '../../components/Field';
import { Loading } from '../../components/Loading';
import { useAction } from '../../hooks/use-action';
import { useApp, useViews } from '../../hooks/use-app';
import { RADIUS } from '../../theme/tokens';
import { isTransferQr } from '../../transfer/qr-text';
import { restore, type RestoreStep } from '../../transfer/restore';

const PROGRESS: Record<RestoreStep, string> = {
  finding: 'Looking for your old phone…',
  waiting: 'Tap Move now on your old phone.',
  receiving: 'Moving your circles…',
};

export function RestoreScreen({ onBack }: { onBack(): void }): ReactNode {
  const app = useApp();
  const { Scanner } = useViews();
  const [code, setCode] = useState('');
  const [camera, setCamera] = useState<'off' | 'on' | 'unavailable'>('off');
  const [step, setStep] = useState<RestoreStep>('finding');
  const restoring = useAction((text: string) => {
    setCamera('off');
    return restore(app, text, setStep);
  });
  // After a swipe back, the restore would go on, or fail, out of sight.
  usePreventRemove(restoring.isBusy, () => undefined);

  if (restoring.isBusy) {
    return (
      <CeremonyScreen title="Restoring" lead="Keep both phones awake and on the same Wi-Fi.">
        <Loading label={PROGRESS[step]} />
      </CeremonyScreen>
    );
  }

  return (
    <CeremonyScreen
      title="Bring your circles here"
      lead="On your old phone, open Settings in Homeport and choose Transfer to new phone."
      onBack={onBack}
      footer={<Button label="Restore" onPress={() => restoring.run(code)} />}
    >
      {camera === 'on' ? (
        <View accessible role="img" aria-label="Camera" style={styles.viewfinder}>
          <Scanner
            onScan={(text) => isTransferQr(text) && restoring.run(text)}
            onUnavailable={() => setCamera('unavailable')}
          />
        </View>
      ) : (
        <Button
          label="Scan QR code"
          variant="outline"
          glyph={ScanLine}
          onPress={() => setCamera('on')}
        />
      )}
      {camera === 'unavailable' && (
        <ErrorText message="Homeport can't use the camera. Type the code instead." />
      )}
      <Field
        label="Transfer code"
        hint="Or type the 16 characters under the QR code."
        value={code}
        onChangeText={setCode}
        onSubmitEditing={() => restoring.run(code)}
        error={restoring.error}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </CeremonyScreen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 1, borderRadius: RADIUS.sheet, overflow: 'hidden' },
});
