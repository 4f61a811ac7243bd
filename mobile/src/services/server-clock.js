import { useEffect, useState } from 'react';

let offsetMs = 0;

export function noteServerTime(epochMs) {
  offsetMs = epochMs - Date.now();
}

/** The server's time in epoch ms. Deadlines and fees follow it, whatever the phone's clock says. */
export const serverNow = () => Date.now() + offsetMs;

/** The server's time, rendering again every `tickMs`. */
export function useServerNow(tickMs = 1000) {
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return serverNow();
}
