import { useEffect, useState } from 'react';
import { useDeviceServices } from '../device';

const MINUTE_MS = 60_000;

/** Returns the current time, updated at the start of each minute and on return to the foreground. */
export function useNow(): Date {
  const { system } = useDeviceServices();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);

  // Timers are suspended while the app is in the background.
  useEffect(
    () =>
      system.addForegroundListener((isForeground) => {
        if (isForeground) {
          setNow(new Date());
        }
      }),
    [system],
  );

  return now;
}
