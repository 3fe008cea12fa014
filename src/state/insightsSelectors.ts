import { createSelector } from '@reduxjs/toolkit';

import { groupVisitsByYear } from '@/engine/history';
import { getAverageIntervalDays } from '@/engine/insights/visitInterval';

import { selectTimeline, selectVisits } from './selectors';

/** The years that have a visit, newest first. */
export const selectVisitYears = createSelector([selectVisits], groupVisitsByYear);

export const selectOverallIntervalDays = createSelector(
  [selectVisits, selectTimeline],
  (visits, { touchUpVisitIds }) => getAverageIntervalDays(visits, touchUpVisitIds),
);
