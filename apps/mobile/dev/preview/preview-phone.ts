import type { JumpingClock } from '@homeport/api/dev/jumping-clock';
import type { Homeport } from '../../src/create-app';
import type { StandIns } from '../stand-ins';

export const PHONE_NAMES = ['Ada', 'Ben', 'Cleo', 'New'] as const;
export type PhoneName = (typeof PHONE_NAMES)[number];

export interface PreviewPhone {
  app: Homeport;
  ports: StandIns;
  clock: JumpingClock;
}

export type PreviewPhones = Record<PhoneName, PreviewPhone>;

declare global {
  interface Window {
    /** How a phone's frame hands itself to the page around it. */
    addPhone(name: string, phone: PreviewPhone): void;
    /** Set once the demo family is ready, for the browser's console and for journeys. */
    phones?: PreviewPhones;
  }
}
