const MAX_MEMOIZED_COUNT = 20_000;

/** For the conversion of values that many records share, such as days or land uses. */
export function memoizeByKey<Key, Value>(calculate: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      if (valuesByKey.size >= MAX_MEMOIZED_COUNT) valuesByKey.clear();
      value = calculate(key);
      valuesByKey.set(key, value);
    }
    return value;
  };
}

/** `calculate` runs once for each argument, which must not be modified afterward. */
export function memoizeByReference<Key extends object, Value extends object>(
  calculate: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? calculate(key);
    values.set(key, value);
    return value;
  };
}

/** Returns the last result again while `dependencies` are identical, as React's `useMemo` does. */
export type Memo<Result> = (calculate: () => Result, dependencies: readonly unknown[]) => Result;

function areIdentical(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

export function createMemo<Result>(): Memo<Result> {
  let last: { dependencies: readonly unknown[]; result: Result } | undefined;
  return (calculate, dependencies) => {
    if (!last || !areIdentical(last.dependencies, dependencies)) {
      last = { dependencies, result: calculate() };
    }
    return last.result;
  };
}
