import { useEffect, useState } from 'react';

/** The value as it last stood still for `delay` milliseconds. */
export function useSettled<Value>(value: Value, delay: number, initial: Value = value): Value {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delay);
    return () => clearTimeout(timer);
  }, [value, delay]);
  return settled;
}
