import { endOfDay } from 'date-fns/endOfDay';
import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { toCalendarDate, type CalendarDate } from '../domain/calendarDate';
import { useDependencies } from './DependenciesContext';
import { useRequiredContext } from './useRequiredContext';

const TodayContext = createContext<CalendarDate | null>(null);

export function TodayProvider({ children }: PropsWithChildren) {
  const { clock, lifecycle } = useDependencies();
  const [time, setTime] = useState(() => clock.getCurrentTime());

  useEffect(() => {
    const updateTime = () => setTime(clock.getCurrentTime());
    const midnightTimer = setTimeout(updateTime, endOfDay(time).getTime() + 1 - time.getTime());
    const removeListener = lifecycle.onForeground(updateTime);
    return () => {
      clearTimeout(midnightTimer);
      removeListener();
    };
  }, [clock, lifecycle, time]);

  return <TodayContext value={toCalendarDate(time)}>{children}</TodayContext>;
}

/** Returns the local date. It updates at midnight and on foreground. */
export function useToday(): CalendarDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
