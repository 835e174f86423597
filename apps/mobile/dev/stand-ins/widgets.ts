import type { Widgets, WidgetSnapshot } from '../../src/ports/widgets';

export interface StandInWidgets extends Widgets {
  /** What the home screen shows. */
  snapshot?: WidgetSnapshot;
}

export function createStandInWidgets(): StandInWidgets {
  const widgets: StandInWidgets = {
    async show(snapshot) {
      widgets.snapshot = snapshot;
    },
  };
  return widgets;
}
