import { readCode, TRANSFER_CODE_LENGTH } from '@homeport/crypto';
import type { Endpoint } from '../ports/local-network';

const QR_TEXT = /^HOMEPORT:([0-9A-Z]{16}):(\d{1,3}(?:\.\d{1,3}){3}):(\d{1,5})$/;

/** The QR code adds the address, because some networks do not let phones find each other. */
export function qrTextOf(code: string, { host, port }: Endpoint): string {
  return `HOMEPORT:${code}:${host}:${port}`;
}

export function isTransferQr(text: string): boolean {
  return QR_TEXT.test(text);
}

export function readScannedOrTyped(text: string): { code?: string; endpoint?: Endpoint } {
  const [, code, host, port] = QR_TEXT.exec(text) ?? [];
  if (host) return { code, endpoint: { host, port: Number(port) } };
  return { code: readCode(text, TRANSFER_CODE_LENGTH) };
}
