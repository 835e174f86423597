import type { Clock } from '@homeport/shared';

const SLICE_MS = 10;

/** Visits every item, with breaks in which the screen can draw and answer touches. */
export async function inSlices<Item>(
  clock: Clock,
  items: Item[],
  visit: (item: Item) => void,
): Promise<void> {
  let breakAt = clock.now() + SLICE_MS;
  for (const item of items) {
    if (clock.now() >= breakAt) {
      await new Promise<void>((resolve) => clock.after(0, resolve));
      breakAt = clock.now() + SLICE_MS;
    }
    visit(item);
  }
}
