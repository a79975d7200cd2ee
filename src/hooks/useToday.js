import { useEffect, useState } from 'react';

/** Returns a Date within the current local day. It changes only at midnight. */
export function useToday() {
  const [today, setToday] = useState(() => new Date());

  useEffect(() => {
    const midnightMs = new Date(today).setHours(24, 0, 0, 0);
    const timerId = setTimeout(
      () => setToday(new Date()),
      midnightMs - Date.now(),
    );
    return () => clearTimeout(timerId);
  }, [today]);

  return today;
}
