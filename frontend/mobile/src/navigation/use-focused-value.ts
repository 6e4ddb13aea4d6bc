import { useIsFocused } from '@react-navigation/native';
import { useFrozenValue } from '../components/use-frozen-value';

/** Follows a memoized `value` only while the screen is focused, so that saves elsewhere cost nothing. */
export function useFocusedValue<Value extends object>(value: Value): Value {
  return useFrozenValue(value, !useIsFocused());
}
