import { useEffect } from 'react';
import { AppState } from 'react-native';

import { addCalendarDays, toLocalDate } from '@/engine/calendarDate';
import { refreshClock } from '@/state/clockSlice';
import { appForegrounded } from '@/state/events';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

/** Refreshes the clock on foreground and at local midnight. It renders nothing. */
export function AppLifecycle(): null {
  const dispatch = useAppDispatch();
  const isReady = useAppSelector((state) => state.load.status === 'ready');
  const clock = useAppSelector((state) => state.clock);

  useEffect(() => {
    if (!isReady) return;
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      dispatch(refreshClock());
      dispatch(appForegrounded());
    });
    return () => subscription.remove();
  }, [dispatch, isReady]);

  useEffect(() => {
    const midnight = toLocalDate(addCalendarDays(clock.today, 1));
    const delayMs = midnight.getTime() - Date.parse(clock.now);
    const timer = setTimeout(() => dispatch(refreshClock()), delayMs);
    return () => clearTimeout(timer);
  }, [dispatch, clock]);

  return null;
}
