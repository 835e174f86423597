import type { OtherApps } from '../../src/ports/other-apps';

export interface StandInOtherApps extends OtherApps {
  shared: string[];
  opened: string[];
}

export function createStandInOtherApps(): StandInOtherApps {
  const shared: string[] = [];
  const opened: string[] = [];
  return {
    shared,
    opened,
    share: async (message) => void shared.push(message),
    open: async (url) => void opened.push(url),
  };
}
