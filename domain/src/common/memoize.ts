/** The returned function keeps every result, so it must get a bounded set of keys. */
export function memoize<Key, Value extends object | string>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return key => {
    const value = valuesByKey.get(key) ?? computeValue(key);
    valuesByKey.set(key, value);
    return value;
  };
}
