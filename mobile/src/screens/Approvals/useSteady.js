import { useEffect, useState } from 'react';

const PAUSE_MS = 700;

/** False for a moment after `signature` changes, so that a tap meant for the old button can't land on the new one. */
export function useSteady(signature) {
  const [settled, setSettled] = useState(signature);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(signature), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [signature]);
  return settled === signature;
}
