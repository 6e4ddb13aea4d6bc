import { useState } from 'react';

/** Follows a memoized `value`, except that it keeps the last one while `isFrozen` is true. */
export function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const [lastValue, setLastValue] = useState(value);
  if (!isFrozen && lastValue !== value) setLastValue(value);
  return lastValue;
}
