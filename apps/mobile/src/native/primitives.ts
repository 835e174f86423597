import { nodeStylePrimitives, type Primitives } from '@homeport/crypto';
import QuickCrypto, { type Buffer, type KeyObject } from 'react-native-quick-crypto';

export function createNativePrimitives(): Primitives {
  return nodeStylePrimitives<KeyObject, Buffer>(QuickCrypto, (bytes) =>
    QuickCrypto.Buffer.from(bytes),
  );
}
