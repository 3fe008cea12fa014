import { unparse } from 'papaparse';

import { getMinorDigitCount, toMajorUnits } from '../format';
import { getProviderName, type Visit, type ZoneRecord } from '../visits';
import { getZone } from '../zones';

const COLUMNS = [
  'date',
  'provider',
  'zone',
  'product',
  'amount',
  'unit',
  'price',
  'lot',
  'currency',
  'touch_up',
  'notes',
] as const;

type CsvRow = Record<(typeof COLUMNS)[number], string | number | boolean | null>;

/** Excel needs it to read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses multi-line cells, leading spaces and full-width signs. */
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

function formatMajorUnits({ priceCents, currency }: ZoneRecord): string {
  return toMajorUnits(priceCents, currency).toFixed(getMinorDigitCount(currency));
}

/** One row per zone record, oldest visit first. `visits` must be ordered newest first. */
export function buildCsv(visits: readonly Visit[], touchUpRecordIds: ReadonlySet<string>): string {
  const rows = [...visits].reverse().flatMap((visit) =>
    visit.records.map((record): CsvRow => ({
      date: visit.date,
      provider: getProviderName(visit),
      zone: getZone(record.zoneId).label,
      product: record.product.brandName,
      amount: record.amount,
      unit: record.unitType,
      price: formatMajorUnits(record),
      lot: record.lotNumber,
      currency: record.currency,
      touch_up: touchUpRecordIds.has(record.id),
      notes: visit.notes,
    })),
  );
  const table = { fields: [...COLUMNS], data: rows };
  return BYTE_ORDER_MARK + unparse(table, { escapeFormulae: FORMULA_START });
}
