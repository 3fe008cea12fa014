import { formatAmountText } from './draft';
import { getAmountError, getPriceLimitError } from './fieldErrors';
import { splitAmount, splitEqually, sumAmounts } from '../split';
import { sumCents } from '../totals';
import type { ZoneRecord } from '../visits';
import { groupPairs } from '../zones';

type RecordGroup = [ZoneRecord, ...ZoneRecord[]];

export function getTotalAmount(group: RecordGroup): number | null {
  return group[0].amount === null ? null : sumAmounts(group.map((record) => record.amount ?? 0));
}

/** True when saving one combined row would store the same values as `group`. */
function canShareRow(group: RecordGroup, locale: string): boolean {
  const amount = getTotalAmount(group);
  const cents = sumCents(group);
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
