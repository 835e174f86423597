import { nodeStylePrimitives, type Primitives } from '@homeport/crypto';
import QuickCrypto from 'react-native-quick-crypto';

export function createNativePrimitives(): Primitives {
  return nodeStylePrimitives(QuickCrypto, (bytes) => QuickCrypto.Buffer.from(bytes));
}
