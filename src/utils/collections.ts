/** Hermes lacks `Map.groupBy`. es-toolkit's version returns an object, which reorders numeric keys. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function groupByCraftId<Item extends { craftId: string }>(
  items: readonly Item[],
): Map<string, Item[]> {
  return groupBy(items, item => item.craftId);
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

/** Like `map.get(key)`, for a key that must be present. */
export function getRequiredValue<Value>(map: ReadonlyMap<string, Value>, key: string): Value {
  const value = map.get(key);
  if (value === undefined) {
    throw new Error(`Map has no entry: key=${key}`);
  }
  return value;
}

export function listIds(items: readonly { id: string }[]): string[] {
  return items.map(item => item.id);
}

export function countWhere<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  return items.filter(predicate).length;
}

/** Returns a copy of `items` without `item` if it is present, and with it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}
