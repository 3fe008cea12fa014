import type { CalendarDate } from '@/types/primitives';

import { sumBy } from '../collections';
import { FALLBACK_CURRENCY } from '../document';
import { splitAmount, splitEqually, sumAmounts } from '../split';
import type { Visit, ZoneRecord } from '../visits';
import { groupPairs, isProfileZone } from '../zones';
import {
  createDraft,
  createRow,
  formatAmountText,
  formatPriceText,
  type DraftRow,
  type VisitDraft,
} from './draft';
import { getAmountError, getPriceLimitError } from './fieldErrors';

type RecordGroup = [ZoneRecord, ...ZoneRecord[]];

function getTotalAmount(group: RecordGroup): number | null {
  return group[0].amount === null ? null : sumAmounts(group.map((record) => record.amount ?? 0));
}

function getTotalCents(group: RecordGroup): number {
  return sumBy(group, (record) => record.priceCents);
}

/** True when saving one combined row would store the same values as `group`. */
function canShareRow(group: RecordGroup, locale: string): boolean {
  const amount = getTotalAmount(group);
  const cents = getTotalCents(group);
  const amounts = amount === null ? group.map(() => null) : splitAmount(amount, group.length);
  const prices = splitEqually(cents, group.length);
  return (
    group.every(
      (record, index) => record.amount === amounts[index] && record.priceCents === prices[index],
    ) &&
    (amount === null || !getAmountError(formatAmountText(amount, locale), locale)) &&
    !getPriceLimitError(cents, { currency: group[0].currency, locale })
  );
}

/** Joins the sides of a pair that were treated alike; every other record is a group of one. */
export function groupRecordsByRow(records: readonly ZoneRecord[], locale: string): RecordGroup[] {
  const getMergeKey = ({ productId, unitType, lotNumber }: ZoneRecord): string =>
    JSON.stringify([productId, unitType, lotNumber]);
  return groupPairs(records, getMergeKey).flatMap((group): RecordGroup[] =>
    canShareRow(group, locale) ? [group] : group.map((record) => [record]),
  );
}

function buildRows(records: readonly ZoneRecord[], locale: string): DraftRow[] {
  return groupRecordsByRow(records, locale).map((group) => {
    const [{ productId, unitType, amount, lotNumber, currency }] = group;
    return createRow({
      zoneIds: group.map((record) => record.zoneId),
      productId,
      unitType,
      amountText: formatAmountText(getTotalAmount(group), locale),
      isAmountUnknown: amount === null,
      priceText: formatPriceText(getTotalCents(group), { currency, locale }),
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
