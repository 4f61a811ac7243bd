import { useEffect, useState } from 'react';

const PAUSE_MS = 120;

/** The value as of the last pause in typing, so that a search doesn't send every letter. */
export function useDebounced(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
