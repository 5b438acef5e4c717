import {useEffect, useState} from 'react';

/** The last `value` that stayed unchanged for `delayMs`. Undefined at first. */
export function useSettledValue<Value>(
  value: Value,
  delayMs: number,
): Value | undefined {
  const [settledValue, setSettledValue] = useState<Value>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settledValue;
}
