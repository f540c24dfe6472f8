/** Returns `elements[index]`, and throws where indexing would return undefined. */
export function getElement<Element>(
  elements: ArrayLike<Element>,
  index: number,
): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(
      `Index out of range: index=${index}, length=${elements.length}`,
    );
  }
  return element;
}

export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item, index: number) => number,
): number {
  return items.reduce((sum, item, index) => sum + getValue(item, index), 0);
}

export function areUnique(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

/** Equivalent to `Map.groupBy`, which Hermes and Node 20 lack. */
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

export function createRecord<Key extends string, Value>(
  keys: readonly Key[],
  getValue: (key: Key) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map(key => [key, getValue(key)])) as Record<
    Key,
    Value
  >;
}
