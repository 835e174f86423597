import type { Widgets } from '../ports/widgets';
import NativeWidgets from './specs/NativeWidgets';

export function createNativeWidgets(): Widgets {
  return { show: (snapshot) => NativeWidgets.show(JSON.stringify(snapshot)) };
}
