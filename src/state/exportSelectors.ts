import { createSelector } from '@reduxjs/toolkit';

import { buildReport } from '@/engine/export/report';

import {
  selectLocale,
  selectSettings,
  selectTimeline,
  selectToday,
  selectVisits,
  selectZoneStatuses,
} from './selectors';
import type { RootState } from './store';

export const selectReport = createSelector(
  [
    selectVisits,
    selectZoneStatuses,
    (state: RootState) => selectTimeline(state).touchUpVisitIds,
    selectToday,
    selectLocale,
    (state: RootState) => selectSettings(state).currency,
    (_state: RootState, includesSpend: boolean) => includesSpend,
  ],
  (visits, statuses, touchUpVisitIds, today, locale, defaultCurrency, includesSpend) =>
    buildReport({
      visits,
      statuses,
      touchUpVisitIds,
      today,
      locale,
      defaultCurrency,
      includesSpend,
    }),
);
