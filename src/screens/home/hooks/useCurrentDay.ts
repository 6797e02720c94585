import { useEffect, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { getStartOfDay } from '../../../notes/date-groups';

/** A time in the current day. It updates at midnight and on return to the app. */
export function useCurrentDay(): Date {
  const { systemMonitor } = useServices().device;
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refreshTime = (): void => setNow(new Date());
    const timer = setTimeout(
      refreshTime,
      getStartOfDay(now, 1).getTime() - Date.now(),
    );
    const unsubscribe = systemMonitor.addForegroundListener(refreshTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [now, systemMonitor]);

  return now;
}
