import { createDraft, createRow, type VisitDraft } from '@/engine/draft/draft';
import { createEditDraft, createRepeatDraft } from '@/engine/draft/visitToDraft';
import type { Visit } from '@/engine/visits';
import { formatZoneList, getAreaZoneIds, isProfileZone, isZoneId } from '@/engine/zones';

import {
  selectAccess,
  selectLocale,
  selectSettings,
  selectToday,
  selectVisit,
  selectVisits,
} from './selectors';
import type { RootState } from './store';

/** The id of a visit to edit or to repeat, or of a zone to preselect. */
export type FormParams = { edit?: string; repeat?: string; zone?: string };

export interface FormStart {
  initialDraft: VisitDraft;
  /** The stored visit, when the form edits one. */
  original?: Visit;
  notice?: string;
}

function selectNewDraft(state: RootState, zone: string | undefined): VisitDraft {
  const isZoneAllowed =
    isZoneId(zone) && (!isProfileZone(zone) || selectAccess(state).canSelectProfileZones);
  return {
    ...createDraft({
      date: selectToday(state),
      providerId: selectVisits(state).find(({ providerId }) => providerId)?.providerId ?? null,
      currency: selectSettings(state).currency,
    }),
    rows: isZoneAllowed ? [createRow({ zoneIds: getAreaZoneIds(zone) })] : [],
  };
}

function selectRepeatStart(state: RootState, visit: Visit): FormStart {
  const { canSelectProfileZones } = selectAccess(state);
  const options = { today: selectToday(state), locale: selectLocale(state), canSelectProfileZones };
  const omittedZoneIds = visit.records
    .map((record) => record.zoneId)
    .filter((zoneId) => !canSelectProfileZones && isProfileZone(zoneId));
  return {
    initialDraft: createRepeatDraft(visit, options),
    notice:
      omittedZoneIds.length > 0
        ? `Left out, because profile zones need Premium: ${formatZoneList(omittedZoneIds)}.`
        : undefined,
  };
}

export function selectFormStart(
  state: RootState,
  { edit, repeat, zone }: FormParams,
): FormStart | 'visitNotFound' | 'capReached' {
  const sourceId = edit ?? repeat;
  const visit = sourceId === undefined ? undefined : selectVisit(state, sourceId);
  if (sourceId !== undefined && !visit) return 'visitNotFound';
  if (visit && edit !== undefined) {
    return { initialDraft: createEditDraft(visit, selectLocale(state)), original: visit };
  }
  if (!selectAccess(state).canCreateTreatment) return 'capReached';
  if (visit) return selectRepeatStart(state, visit);
  return { initialDraft: selectNewDraft(state, zone) };
}
