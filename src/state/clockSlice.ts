import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { toCalendarDate } from '@/engine/calendarDate';
import type { DeviceLocale, System } from '@/services/system';
import type { CalendarDate } from '@/types/primitives';

import type { AppThunk } from './store';

/** A reading of the device's clock and locale, so that selectors stay pure. */
export interface ClockState {
  now: string;
  today: CalendarDate;
  locale: DeviceLocale;
}

export function readClock(system: System): ClockState {
  const now = system.getNow();
  return { now: now.toISOString(), today: toCalendarDate(now), locale: system.getLocale() };
}

const clockSlice = createSlice({
  name: 'clock',
  // `createAppStore` preloads the first reading.
  initialState: {} as ClockState,
  reducers: {
    clockRead: (_state, { payload }: PayloadAction<ClockState>) => payload,
  },
});

export const { clockRead } = clockSlice.actions;
export const clockReducer = clockSlice.reducer;

/** Runs at launch, foreground, local midnight and before every change. */
export function refreshClock(): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(clockRead(readClock(services.system)));
  };
}
