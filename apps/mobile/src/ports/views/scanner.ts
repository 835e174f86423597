export interface ScannerProps {
  /** Called for every QR code in view, again and again. */
  onScan(text: string): void;
  /** The camera was refused, or failed. */
  onUnavailable(): void;
}
