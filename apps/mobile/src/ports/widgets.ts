export interface WidgetMember {
  name: string;
  initial: string;
  /** `#RRGGBB`. */
  color: string;
  /** A widget is drawn long after the app last ran, so it gets times and words the age itself. */
  seen?: { ts: number; staleTs: number };
  /** Shown in place of the age. */
  note?: 'Paused' | 'Phone lost' | 'No location';
}

/** It rests outside encrypted storage, so it holds no key, id or coordinate. */
export interface WidgetSnapshot {
  circleName: string;
  members: WidgetMember[];
}

export interface Widgets {
  show(snapshot: WidgetSnapshot): Promise<void>;
}
