import type { UnitType } from '@/types/product';

import { getUniqueValues, groupBy } from './collections';
import { formatNumber } from './format';
import { sumAmounts } from './split';
import { formatAmount, UNIT_LABELS, UNKNOWN_AMOUNT_TEXT } from './totals';
import type { ZoneRecord } from './visits';

interface DoseTerm {
  amount: number | null;
  unitType: UnitType;
}

/** One term per visit and unit: the two sides of a pair are added. */
function buildTerms(records: readonly ZoneRecord[]): DoseTerm[] {
  const groups = groupBy(
    records,
    (record) => `${record.treatmentId} ${record.amount === null ? 'missing' : record.unitType}`,
  );
  return [...groups.values()].map((group) => ({
    unitType: group[0].unitType,
    amount: group[0].amount === null ? null : sumAmounts(group.map((record) => record.amount ?? 0)),
  }));
}

/** "20 units"; with a touch-up "20 + 4 units"; with mixed units "1 syringe + 0.5 mL". */
export function formatDose(records: readonly ZoneRecord[], locale: string): string {
  const terms = buildTerms(records);
  const [firstTerm] = terms;
  const amounts = terms.flatMap((term) =>
    term.amount !== null && term.unitType === firstTerm?.unitType ? term.amount : [],
  );
  if (firstTerm && terms.length > 1 && amounts.length === terms.length) {
    const sum = amounts.map((amount) => formatNumber(amount, locale)).join(' + ');
    return `${sum} ${UNIT_LABELS[firstTerm.unitType].plural}`;
  }
  if (terms.every((term) => term.amount === null)) return UNKNOWN_AMOUNT_TEXT;
  return terms
    .map(({ amount, unitType }) =>
      amount === null ? UNKNOWN_AMOUNT_TEXT.toLowerCase() : formatAmount(amount, unitType, locale),
    )
    .join(' + ');
}

export function formatProductNames(records: readonly ZoneRecord[]): string {
  return getUniqueValues(records.map((record) => record.product.brandName)).join(', ');
}

/** "Botox · 20 units", or "Dysport · 60 units, both sides" for the records of a pair. */
export function formatProductAndDose(records: readonly ZoneRecord[], locale: string): string {
  const isPair = getUniqueValues(records.map((record) => record.zoneId)).length > 1;
  const sides = isPair ? ', both sides' : '';
  return `${formatProductNames(records)} · ${formatDose(records, locale)}${sides}`;
}
