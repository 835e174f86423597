import { useEffect, type ReactNode } from 'react';
import type { ScannerProps } from '../../../src/ports/views/scanner';

/** A phone with no camera. */
export function Scanner({ onUnavailable }: ScannerProps): ReactNode {
  useEffect(() => onUnavailable(), [onUnavailable]);
  return null;
}
