import type { Access } from '@/engine/access';
import { getLastRecord } from '@/engine/countdowns';
import { createImagePath } from '@/engine/document';
import type { VisitDraft } from '@/engine/draft/draft';
import { buildVisitChange } from '@/engine/draft/draftToVisit';
import { listSelectedZoneIds } from '@/engine/draft/rows';
import { getMaxDate, validateDraft } from '@/engine/draft/validateDraft';
import type { Visit, ZoneRecord } from '@/engine/visits';
import { isProfileZone } from '@/engine/zones';
import type { Countdown } from '@/engine/zoneStatus';
import type { Services } from '@/services/services';
import type { CalendarDate } from '@/types/primitives';

import { commitChange, type CommitThunk } from './commit';
import { documentActions } from './documentSlice';
import { selectAccess, selectLocale, selectProducts, selectToday, selectVisit } from './selectors';

function isDraftAllowed(draft: VisitDraft, original: Visit | undefined, access: Access): boolean {
  const addsProfileZone = listSelectedZoneIds(draft.rows).some(
    (zoneId) =>
      isProfileZone(zoneId) && !original?.records.some((record) => record.zoneId === zoneId),
  );
  return (
    (original !== undefined || access.canCreateTreatment) &&
    (!addsProfileZone || access.canSelectProfileZones)
  );
}

/** Copies rather than moves the image, so that a failed save can be retried. */
async function storeReceiptImage(uri: string, { files, system }: Services): Promise<string> {
  const path = createImagePath(system.createId());
  const reader = await files.openFile(uri);
  const bytes = await reader.read(0, reader.size).finally(() => reader.close());
  await files.writePrivateFile(path, bytes);
  return path;
}

/** Creates the visit `visitId`, or replaces it when it exists. */
export function saveVisit(visitId: string, draft: VisitDraft): CommitThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(
      commitChange(async (state) => {
        const original = selectVisit(state, visitId);
        const locale = selectLocale(state);
        const maxDate = getMaxDate(selectToday(state), original);
        const providers = [...state.document.providers, ...draft.newProviders];
        const isProviderKnown =
          draft.providerId === null || providers.some(({ id }) => id === draft.providerId);
        if (!isProviderKnown || validateDraft(draft, { locale, maxDate }).size > 0) {
          return 'invalidInput';
        }
        if (!isDraftAllowed(draft, original, selectAccess(state))) return 'premiumRequired';

        const receiptImageUri =
          draft.receiptUri && draft.isReceiptKept
            ? await storeReceiptImage(draft.receiptUri, services)
            : (original?.receiptImageUri ?? null);
        return documentActions.visitSaved(
          buildVisitChange(draft, {
            visitId,
            original,
            products: selectProducts(state),
            receiptImageUri,
            locale,
            now: state.clock.now,
            createId: services.system.createId,
          }),
        );
      }),
    );
}

/** Also deletes the visit's photos and receipt image. */
export function deleteVisit(visitId: string): CommitThunk {
  return commitChange(() => documentActions.visitDeleted(visitId));
}

/** Marks every record of the countdown, so that the report survives deleting one of its visits. */
function listEndedRecords({ records }: Countdown, endedOn: CalendarDate): ZoneRecord[] {
  const lastRecord = getLastRecord(records);
  // Ending the earlier records on a touch-up's own date would make it start a new countdown.
  return lastRecord.date < endedOn ? records : [lastRecord];
}

export function endCountdowns(countdowns: Countdown[], endedOn: CalendarDate): CommitThunk {
  const records = countdowns.flatMap((countdown) => listEndedRecords(countdown, endedOn));
  return commitChange((state) => {
    const isInRange = endedOn <= selectToday(state) && records.every(({ date }) => date <= endedOn);
    if (!isInRange) return 'invalidInput';
    return documentActions.endDateChanged({
      zoneTreatmentIds: records.map(({ id }) => id),
      endedOn,
    });
  });
}

export function resumeCountdowns(countdowns: Countdown[]): CommitThunk {
  const zoneTreatmentIds = countdowns.flatMap(({ records }) => records.map(({ id }) => id));
  return commitChange(() => documentActions.endDateChanged({ zoneTreatmentIds, endedOn: null }));
}
