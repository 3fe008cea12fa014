import { createSelector } from '@reduxjs/toolkit';

import { buildWidgetContent } from '@/engine/widgetContent';
import { buildWidgetSnapshot } from '@/engine/widgetSnapshot';
import type { WidgetSnapshotData } from '@/types/widget';

import {
  selectAccess,
  selectLocale,
  selectSettings,
  selectToday,
  selectUpcomingGroups,
} from './selectors';
import type { RootState } from './store';

const LOCKED_SNAPSHOT: WidgetSnapshotData = { status: 'locked' };

const selectActiveSnapshot = createSelector(
  [
    selectUpcomingGroups,
    (state: RootState) => state.entitlement.cached,
    (state: RootState) => selectSettings(state).appLockEnabled,
    selectToday,
    selectLocale,
  ],
  (upcomingGroups, entitlement, appLockEnabled, today, locale) =>
    buildWidgetSnapshot({ upcomingGroups, entitlement, appLockEnabled, today, locale }),
);

export const selectWidgetSnapshot = (state: RootState): WidgetSnapshotData =>
  selectAccess(state).canUseWidgets ? selectActiveSnapshot(state) : LOCKED_SNAPSHOT;

/** What the widget shows today with premium. Home shows the same countdown to free users. */
export const selectWidgetPreview = createSelector([selectActiveSnapshot], (snapshot) =>
  buildWidgetContent(snapshot, snapshot.writtenOn, 'dayCount'),
);
