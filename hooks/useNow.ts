import { useEffect, useState } from 'react';

/** The phone's time in epoch milliseconds. The calling component re-renders every second. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return now;
}
