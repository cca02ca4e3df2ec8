import {useEffect, useState} from 'react';

// Longer than the 300 ms within which Android recognizes a double tap.
const CHANGE_DURATION_MS = 600;

/** True for CHANGE_DURATION_MS after `value` changes, and false for its first value. */
export function useHasJustChanged(value: string): boolean {
  const [settledValue, setSettledValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), CHANGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return value !== settledValue;
}
