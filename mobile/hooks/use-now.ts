import { dateIn, MINUTE_MS } from '@forestry/core/calendar/zone';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useTimeZone } from '@/stores/session';

/** The time, renewed at that interval and on returning to the foreground. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const renew = (): void => setNow(Date.now());
    const timer = setInterval(renew, intervalMs);
    const foreground = AppState.addEventListener('change', renew);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, [intervalMs]);
  return now;
}

/** Today's date in the company's time zone. */
export const useToday = (): string => dateIn(useNow(MINUTE_MS), useTimeZone());
