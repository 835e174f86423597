import type { Destination } from '../notifications/destination';

export type Channel = 'alerts' | 'requests' | 'places' | 'chat' | 'circle';

export interface NoticeAction {
  id: string;
  title: string;
}

export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  channel: Channel;
  title: string;
  body: string;
  destination: Destination;
  /** Buttons that work without opening the app. */
  actions?: NoticeAction[];
  /** Opens the app over the lock screen, where the platform allows it. */
  isFullScreen?: boolean;
}

export interface NoticePress {
  destination: Destination;
  /** Missing when the notice itself was tapped. */
  actionId?: string;
}

export interface Notifier {
  show(notice: Notice): Promise<void>;
  /** The system shows it at `ts`, whether or not the app is running. */
  schedule(notice: Notice, ts: number): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes every notice, shown or scheduled. */
  cancelAll(): Promise<void>;
  /** The phone stays awake until the listener's promise settles. */
  onPress(listener: (press: NoticePress) => Promise<void>): void;
}
