import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

/** Returns `value` once it has not changed for `delayMs`, and a function that skips the delay. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): [Value, () => void] {
  const [settledValue, setSettledValue] = useState(value);
  const [settle] = useState(() => debounce(setSettledValue, delayMs));
  useEffect(() => {
    settle(value);
    return () => settle.cancel();
  }, [settle, value]);
  return [settledValue, () => setSettledValue(value)];
}
