import type { CalendarDate } from '@/types/primitives';

import { getUniqueValues, groupBy } from '../collections';
import { getBrandLabel, sumCents } from '../totals';
import type { Visit, ZoneRecord } from '../visits';
import { formatZoneList, groupByArea } from '../zones';
import { getMonthStart } from './period';

export interface SpendGroup {
  label: string;
  cents: number;
  records: ZoneRecord[];
}

/** The currencies of `visits`: `preferredCurrency` first, then the most recently used. */
export function listCurrencies(visits: readonly Visit[], preferredCurrency: string): string[] {
  const currencies = getUniqueValues(
    visits.flatMap((visit) => visit.records.map((record) => record.currency)),
  );
  return currencies.includes(preferredCurrency)
    ? getUniqueValues([preferredCurrency, ...currencies])
    : currencies;
}

/** Every spend figure starts from this list, so that none adds two currencies. */
export function listRecordsInCurrency(visits: readonly Visit[], currency: string): ZoneRecord[] {
  return visits.flatMap((visit) => visit.records.filter((record) => record.currency === currency));
}

export function sumSpendByMonth(
  records: readonly ZoneRecord[],
  months: readonly CalendarDate[],
): { month: CalendarDate; cents: number }[] {
  const recordsByMonth = groupBy(records, (record) => getMonthStart(record.date));
  return months.map((month) => ({ month, cents: sumCents(recordsByMonth.get(month) ?? []) }));
}

function buildGroup(label: string, records: ZoneRecord[]): SpendGroup {
  return { label, records, cents: sumCents(records) };
}

function compareLargestFirst(first: SpendGroup, second: SpendGroup): number {
  return second.cents - first.cents;
}

export function sumSpendByBrand(records: readonly ZoneRecord[]): SpendGroup[] {
  return [...groupBy(records, (record) => getBrandLabel(record.product))]
    .map(([label, group]) => buildGroup(label, group))
    .sort(compareLargestFirst);
}

/** The two sides of a pair form one group. */
export function sumSpendByZone(records: readonly ZoneRecord[]): SpendGroup[] {
  return groupByArea(records)
    .map((group) => buildGroup(formatZoneList(group.map((record) => record.zoneId)), group))
    .sort(compareLargestFirst);
}
