import { useEffect, useState } from 'react';

/** Returns `value` once it has not changed for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timeout = setTimeout(() => setSettledValue(value), delayMs);
    return () => clearTimeout(timeout);
  }, [value, delayMs]);
  return settledValue;
}
