import { UserError } from '../core/errors';

const WORDS = {
  cut: 'The connection between the phones was lost. Keep both awake, and try again with a new code.',
  garbled: 'The other phone sent something unexpected. Update Homeport on both, and try again.',
  wrongCode: "That code doesn't match the one on your old phone.",
  expired: 'That code has expired. Make a new one on your old phone.',
  used: 'That code has already been used. Make a new one on your old phone.',
  declined: 'The transfer was declined on your old phone.',
  notFound:
    "We can't find your old phone. Put both on the same Wi-Fi, and scan the code while it is showing. A code works once, for 10 minutes.",
  noWifi: 'Connect both phones to the same Wi-Fi first.',
  notAllowed: "Allow Homeport to use the local network in this phone's settings.",
};

export class TransferError extends UserError {
  readonly reason: keyof typeof WORDS;

  constructor(reason: keyof typeof WORDS) {
    super(WORDS[reason]);
    this.reason = reason;
  }
}
