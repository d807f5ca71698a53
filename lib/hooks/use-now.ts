import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/lib/services/context';

const REFRESH_INTERVAL_MS = 30_000;

/** The current time, refreshed periodically and when the app returns to the foreground. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const refreshNow = () => setNow(clock.getNow());
    const timer = setInterval(refreshNow, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);

  return now;
}
