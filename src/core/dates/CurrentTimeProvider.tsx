import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { useOnForeground } from '../react/useOnForeground';
import { useRequiredContext } from '../react/useRequiredContext';
import { useServices } from '../services/ServicesContext';
import { toCalendarDate, type CalendarDate } from './calendarDate';

const CurrentTimeContext = createContext<Date | null>(null);

/** Updates on the hour, because every display rule changes on one: midnight, 05:00 or noon. */
export function CurrentTimeProvider({ children }: PropsWithChildren): ReactNode {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  const updateNow = useCallback(() => setNow(clock.getNow()), [clock]);

  useOnForeground(updateNow);
  useEffect(() => {
    const delayMs = addHours(startOfHour(now), 1).getTime() - now.getTime();
    const timer = setTimeout(updateNow, delayMs);
    return () => clearTimeout(timer);
  }, [now, updateNow]);

  return <CurrentTimeContext value={now}>{children}</CurrentTimeContext>;
}

/** The time for rendering, accurate to the hour. For a timestamp, call `clock.getNow()`. */
export function useNow(): Date {
  return useRequiredContext(CurrentTimeContext, 'CurrentTimeProvider');
}

export function useToday(): CalendarDate {
  return toCalendarDate(useNow());
}
