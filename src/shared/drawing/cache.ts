/** Remembers the answer for each object, for as long as that object lives. */
export function cacheByObject<
  Key extends object,
  Value extends object | string,
>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return key => {
    let value = values.get(key);
    if (value === undefined) {
      value = compute(key);
      values.set(key, value);
    }
    return value;
  };
}

/** Remembers answers, and starts afresh at the limit so that memory stays flat. */
export function cacheByValue<
  Key extends string | number,
  Value extends object | string,
>(limit: number, compute: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return key => {
    let value = values.get(key);
    if (value === undefined) {
      if (values.size >= limit) {
        values.clear();
      }
      value = compute(key);
      values.set(key, value);
    }
    return value;
  };
}
