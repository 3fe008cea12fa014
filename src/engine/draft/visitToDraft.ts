import type { CalendarDate } from '@/types/primitives';

import { FALLBACK_CURRENCY } from '../document';
import { sumCents } from '../totals';
import type { Visit, ZoneRecord } from '../visits';
import { isProfileZone } from '../zones';
import {
  createDraft,
  createRow,
  formatAmountText,
  formatPriceText,
  type DraftRow,
  type VisitDraft,
} from './draft';
import { getTotalAmount, groupRecordsByRow } from './recordGroups';

function buildRows(records: readonly ZoneRecord[], locale: string): DraftRow[] {
  return groupRecordsByRow(records, locale).map((group) => {
    const [{ productId, unitType, amount, lotNumber, currency }] = group;
    return createRow({
      zoneIds: group.map((record) => record.zoneId),
      productId,
      unitType,
      amountText: formatAmountText(getTotalAmount(group), locale),
      isAmountUnknown: amount === null,
      priceText: formatPriceText(sumCents(group), { currency, locale }),
      lotNumber: lotNumber ?? '',
    });
  });
}

export function createEditDraft(visit: Visit, locale: string): VisitDraft {
  const { date, providerId, records } = visit;
  return {
    ...createDraft({ date, providerId, currency: records[0]?.currency ?? FALLBACK_CURRENCY }),
    notes: visit.notes ?? '',
    isTouchUp: visit.isTouchUp,
    rows: buildRows(records, locale),
  };
}

/** Copies no lot number, note or photo. */
export function createRepeatDraft(
  visit: Visit,
  options: { today: CalendarDate; locale: string; canSelectProfileZones: boolean },
): VisitDraft {
  const records = visit.records
    .filter((record) => options.canSelectProfileZones || !isProfileZone(record.zoneId))
    .map((record) => ({ ...record, lotNumber: null }));
  return {
    ...createEditDraft(visit, options.locale),
    date: options.today,
    notes: '',
    isTouchUp: false,
    rows: buildRows(records, options.locale),
  };
}
