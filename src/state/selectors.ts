import { createSelector } from '@reduxjs/toolkit';

import { getAccess, isPremiumActive } from '@/engine/access';
import { getUniqueValues, groupBy, indexById } from '@/engine/collections';
import { buildTimeline } from '@/engine/countdowns';
import { buildProductIndex } from '@/engine/products';
import { buildVisits, type Visit } from '@/engine/visits';
import { buildZoneStatuses, groupUpcomingCountdowns } from '@/engine/zoneStatus';
import type { CalendarDate } from '@/types/primitives';
import type { DurationOverride, Photo, Provider } from '@/types/records';
import type { Settings } from '@/types/settings';

import type { RootState } from './store';

export const selectToday = (state: RootState): CalendarDate => state.clock.today;
export const selectLocale = (state: RootState): string => state.clock.locale.languageTag;
export const selectSettings = (state: RootState): Settings => state.document.settings;
export const selectProviders = (state: RootState): Provider[] => state.document.providers;
const selectPhotos = (state: RootState): Photo[] => state.document.photos;
export const selectOverrides = (state: RootState): DurationOverride[] =>
  state.document.durationOverrides;
export const selectTreatmentCount = (state: RootState): number => state.document.treatments.length;
export const selectIsPremium = (state: RootState): boolean =>
  isPremiumActive(state.entitlement.cached, state.clock.now);

export const selectAccess = createSelector([selectIsPremium, selectTreatmentCount], getAccess);

export const selectProducts = createSelector(
  [(state: RootState) => state.document.customProducts],
  buildProductIndex,
);

/** Newest first. */
export const selectVisits = createSelector(
  [
    (state: RootState) => state.document.treatments,
    (state: RootState) => state.document.zoneTreatments,
    selectProviders,
    selectProducts,
  ],
  (treatments, zoneTreatments, providers, products) =>
    buildVisits({ treatments, zoneTreatments, providers }, products),
);

const selectVisitsById = createSelector([selectVisits], indexById);

export const selectVisit = (state: RootState, visitId: string): Visit | undefined =>
  selectVisitsById(state).get(visitId);

export const selectPhotosByVisitId = createSelector([selectPhotos], (photos) =>
  groupBy(photos, (photo) => photo.treatmentId),
);

export const selectTimeline = createSelector([selectVisits, selectOverrides], buildTimeline);

export const selectZoneStatuses = createSelector(
  [selectTimeline, selectOverrides, selectToday],
  (timeline, overrides, today) => buildZoneStatuses(timeline.latestCountdowns, overrides, today),
);

export const selectZoneStates = createSelector(
  [selectZoneStatuses],
  (statuses) => new Map(statuses.map((status) => [status.zoneId, status.state])),
);

/** The first group is "Next to fade". */
export const selectUpcomingGroups = createSelector(
  [selectZoneStatuses, selectToday],
  groupUpcomingCountdowns,
);

/** The most recent visit in which no record was a touch-up. */
export const selectLastFullVisitId = createSelector(
  [selectVisits, selectTimeline],
  (visits, { touchUpRecordIds }) =>
    visits.find((visit) => !visit.records.some(({ id }) => touchUpRecordIds.has(id)))?.id,
);

/** The products that visits use, the most recently used first. */
export const selectUsedProducts = createSelector([selectVisits], (visits) =>
  getUniqueValues(visits.flatMap((visit) => visit.records.map((record) => record.product))),
);

/** False for a visit that is marked as a touch-up but found no running countdown. */
export const selectIsTouchUp = (state: RootState, visitId: string): boolean =>
  selectTimeline(state).touchUpVisitIds.has(visitId);
