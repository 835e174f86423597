import type { RequestKind } from '../requests/request-records';
import type { Content } from './message';

interface Logged {
  /** The id of the record behind it. */
  id: string;
  /** When it reached the server. */
  ts: number;
}

export interface Message extends Logged {
  kind: 'message';
  senderId: string;
  writtenTs: number;
  content: Content;
}

export interface SystemLine extends Logged {
  kind: 'line';
  text: string;
  isAlert?: boolean;
}

interface RequestEntry extends Logged {
  kind: 'request';
  senderId: string;
  requestKind: RequestKind;
}

/** One thing that has happened in a circle's chat. */
export type Entry = Message | SystemLine | RequestEntry;
