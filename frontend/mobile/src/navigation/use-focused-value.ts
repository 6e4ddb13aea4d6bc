import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Follows a memoized `value` only while the screen is focused, so that saves elsewhere cost nothing. */
export function useFocusedValue<Value extends object>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return focusedValue;
}
