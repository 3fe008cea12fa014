import { createSlice, original, type Draft, type PayloadAction } from '@reduxjs/toolkit';

import { createEmptyDocument, FALLBACK_CURRENCY } from '@/engine/document';
import type { VisitChange } from '@/engine/draft/draftToVisit';
import type { LogDocument } from '@/types/document';
import type { CalendarDate } from '@/types/primitives';
import type { ProductCategory } from '@/types/product';
import type { Photo, Provider } from '@/types/records';
import type { Settings } from '@/types/settings';
import type { ZoneId } from '@/types/zone';

export interface DurationChange {
  zoneIds: ZoneId[];
  category: ProductCategory;
  /** Null resets the duration to its default. */
  days: number | null;
}

/** Reading rows through the draft would create a proxy for each one. */
function readRows<Row>(draftRows: Row[]): Row[] {
  return original<Row[]>(draftRows as Draft<Row[]>);
}

function upsertRow<Row extends { id: string }>(draftRows: Row[], row: Row): void {
  const index = readRows(draftRows).findIndex(({ id }) => id === row.id);
  if (index === -1) draftRows.push(row);
  else draftRows[index] = row;
}

/** These actions are never dispatched directly: `commitChange` applies them after the write. */
const documentSlice = createSlice({
  name: 'document',
  initialState: createEmptyDocument(FALLBACK_CURRENCY),
  reducers: {
    settingsChanged(draft, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(draft.settings, payload);
    },
    visitSaved(draft, { payload }: PayloadAction<VisitChange>) {
      for (const provider of payload.newProviders) upsertRow(draft.providers, provider);
      for (const product of payload.newProducts) upsertRow(draft.customProducts, product);
      upsertRow(draft.treatments, payload.treatment);
      draft.zoneTreatments = readRows(draft.zoneTreatments)
        .filter((row) => row.treatmentId !== payload.treatment.id)
        .concat(payload.zoneTreatments);
    },
    visitDeleted(draft, { payload: treatmentId }: PayloadAction<string>) {
      const isKept = (row: { treatmentId: string }): boolean => row.treatmentId !== treatmentId;
      draft.treatments = readRows(draft.treatments).filter(({ id }) => id !== treatmentId);
      draft.zoneTreatments = readRows(draft.zoneTreatments).filter(isKept);
      draft.photos = readRows(draft.photos).filter(isKept);
    },
    endDateChanged(
      draft,
      { payload }: PayloadAction<{ zoneTreatmentIds: string[]; endedOn: CalendarDate | null }>,
    ) {
      draft.zoneTreatments = readRows(draft.zoneTreatments).map((row) =>
        payload.zoneTreatmentIds.includes(row.id) ? { ...row, endedOn: payload.endedOn } : row,
      );
    },
    durationChanged(draft, { payload }: PayloadAction<DurationChange>) {
      const { zoneIds, category, days } = payload;
      draft.durationOverrides = readRows(draft.durationOverrides)
        .filter((override) => override.category !== category || !zoneIds.includes(override.zoneId))
        .concat(days === null ? [] : zoneIds.map((zoneId) => ({ zoneId, category, days })));
    },
    providerSaved(draft, { payload }: PayloadAction<Provider>) {
      upsertRow(draft.providers, payload);
    },
    /** Reassigns the provider's visits to "Unspecified". */
    providerDeleted(draft, { payload: providerId }: PayloadAction<string>) {
      draft.providers = readRows(draft.providers).filter(({ id }) => id !== providerId);
      draft.treatments = readRows(draft.treatments).map((treatment) =>
        treatment.providerId === providerId ? { ...treatment, providerId: null } : treatment,
      );
    },
    /** Also marks the visit as changed since the last backup. */
    photoAdded(draft, { payload: { photo, now } }: PayloadAction<{ photo: Photo; now: string }>) {
      draft.photos.push(photo);
      draft.treatments = readRows(draft.treatments).map((treatment) =>
        treatment.id === photo.treatmentId ? { ...treatment, updatedAt: now } : treatment,
      );
    },
    photoSaved(draft, { payload }: PayloadAction<Photo>) {
      upsertRow(draft.photos, payload);
    },
    photoDeleted(draft, { payload: photoId }: PayloadAction<string>) {
      draft.photos = readRows(draft.photos).filter(({ id }) => id !== photoId);
    },
    recordsDeleted: ({ settings }) => ({ ...createEmptyDocument(settings.currency), settings }),
    documentReplaced: (_draft, { payload }: PayloadAction<LogDocument>) => payload,
  },
});

export const documentActions = documentSlice.actions;
export const reduceDocument = documentSlice.reducer;

export type DocumentAction = ReturnType<(typeof documentActions)[keyof typeof documentActions]>;
