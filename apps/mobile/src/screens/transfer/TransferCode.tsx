import { formatCode } from '@homeport/crypto';
import { MINUTE_MS, SECOND_MS } from '@homeport/shared';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '../../components/Button';
import { Centrepiece } from '../../components/Centrepiece';
import { CeremonyScreen } from '../../components/CeremonyScreen';
import { Halo } from '../../components/Halo';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/use-now';
import { INK, LIGHT } from '../../theme/palettes';
import { RADIUS, SPACE } from '../../theme/tokens';

const QR_SIDE = 192;

interface TransferCodeProps {
  code: string;
  qrText: string;
  expiresAt: number;
  onBack(): void;
  onRenew(): void;
}

export function TransferCode({
  code,
  qrText,
  expiresAt,
  onBack,
  onRenew,
}: TransferCodeProps): ReactNode {
  const minutesLeft = Math.ceil((expiresAt - useNow(SECOND_MS)) / MINUTE_MS);
  if (minutesLeft <= 0) {
    return (
      <CeremonyScreen
        title="This code has expired"
        lead="Nothing was moved. A code lasts 10 minutes."
        onBack={onBack}
        footer={<Button label="Show a new code" onPress={onRenew} />}
      >
        <Halo>
          <Icon glyph={TimerOff} size="huge" />
        </Halo>
      </CeremonyScreen>
    );
  }

  return (
    <CeremonyScreen
      title="Scan this code"
      lead="On your new phone, open Homeport and choose Restore from old phone."
      onBack={onBack}
      footer={<Button label="Cancel" variant="outline" onPress={onBack} />}
    >
      <Centrepiece>
        <View accessible role="img" aria-label="QR code" style={styles.card}>
          <QRCode value={qrText} size={QR_SIDE} color={INK} />
        </View>
        <Text
          variant="sheetTitle"
          tone="action"
          isCentred
          aria-label={`Transfer code ${[...code].join(' ')}`}
        >
          {formatCode(code)}
        </Text>
        <Text variant="capitals" tone="secondary" isCentred>
          Works once · {minutesLeft} min left
        </Text>
      </Centrepiece>
    </CeremonyScreen>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.xxl, borderRadius: RADIUS.sheet, backgroundColor: LIGHT.panel },
});
