/** Groups items by key, in order of first appearance. */
export function groupItems<Item, Key>(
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

/** Returns a copy in code unit order of the keys, which is the same on every platform. */
export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  return [...items].sort((first, second) => {
    const firstKey = getKey(first);
    const secondKey = getKey(second);
    return Number(firstKey > secondKey) - Number(firstKey < secondKey);
  });
}
