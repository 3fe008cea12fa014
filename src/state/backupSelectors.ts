import { createSelector } from '@reduxjs/toolkit';

import { summarizeLog } from '@/engine/backup/logSummary';
import { hasRecords } from '@/engine/document';

import type { RootState } from './store';

export const selectHasRecords = (state: RootState): boolean => hasRecords(state.document);

export const selectLogSummary = createSelector(
  [(state: RootState) => state.document],
  summarizeLog,
);

export const selectVisitCountSinceBackup = createSelector(
  [
    (state: RootState) => state.document.treatments,
    (state: RootState) => state.document.settings.lastBackupAt,
  ],
  (treatments, lastBackupAt) =>
    treatments.filter(({ updatedAt }) => lastBackupAt === null || updatedAt > lastBackupAt).length,
);
