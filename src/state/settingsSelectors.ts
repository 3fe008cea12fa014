import { createSelector } from '@reduxjs/toolkit';

import { groupBy } from '@/engine/collections';
import { listDurationEntries } from '@/engine/durationEntries';
import { compareNames } from '@/engine/names';

import { selectOverrides, selectProviders, selectTimeline } from './selectors';
import type { RootState } from './store';

export const selectDurationEntries = createSelector(
  [selectTimeline, selectOverrides],
  ({ latestCountdowns }, overrides) => listDurationEntries(latestCountdowns, overrides),
);

export const selectSortedProviders = createSelector([selectProviders], (providers) =>
  [...providers].sort((first, second) => compareNames(first.name, second.name)),
);

const selectTreatmentsByProviderId = createSelector(
  [(state: RootState) => state.document.treatments],
  (treatments) => groupBy(treatments, (treatment) => treatment.providerId),
);

export function selectProviderVisitCount(state: RootState, providerId: string): number {
  return selectTreatmentsByProviderId(state).get(providerId)?.length ?? 0;
}
