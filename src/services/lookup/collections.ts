/** Returns a copy of items, by descending rank. Ranks compare element by element; ties keep their order. */
export function sortByRank<Item>(
  items: readonly Item[],
  getRank: (item: Item) => (number | boolean)[],
): Item[] {
  return items
    .map((item, index) => ({ item, rank: [...getRank(item), -index] }))
    .sort(
      (first, second) =>
        first.rank
          .map((value, index) => Number(second.rank[index]) - Number(value))
          .find(Boolean) ?? 0,
    )
    .map(({ item }) => item);
}

/** Groups items by key, in order of first appearance. */
export function groupByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown,
): [Item, ...Item[]][] {
  const groups = new Map<unknown, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return [...groups.values()];
}

export function keepFirstPerKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown,
): Item[] {
  return groupByKey(items, getKey).map(([firstItem]) => firstItem);
}

/** Returns the value of key in values, after storing createValue() there if it is absent. */
export function getOrCreate<Key, Value>(
  values: Map<Key, Value>,
  key: Key,
  createValue: () => Value,
): Value {
  if (!values.has(key)) {
    values.set(key, createValue());
  }
  return values.get(key) as Value;
}
