export type Group<Item> = [Item, ...Item[]];

export function addTo<Key, Item>(groups: Map<Key, Group<Item>>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupsBy<Item>(
  items: Iterable<Item>,
  keyOf: (item: Item) => unknown,
): Group<Item>[] {
  const groups = new Map<unknown, Group<Item>>();
  for (const item of items) addTo(groups, keyOf(item), item);
  return [...groups.values()];
}
