import { groupBy } from '../collections';
import { formatEachSide, joinSides } from '../sides';
import { formatDoseTotals, MISSING_AMOUNTS_TEXT, sumDoses, UNKNOWN_AMOUNT_TEXT } from '../totals';
import type { Visit, ZoneRecord } from '../visits';
import { compareZoneIds, formatZoneList, groupByArea } from '../zones';

interface ProductAmount {
  productId: string;
  productName: string;
  amountText: string;
  /** Says that amounts are missing, or else divides the amount between the sides of a pair. */
  note: string | null;
}

export interface ZoneAmounts {
  label: string;
  /** The most recently used first. Units of different products are never added. */
  products: ProductAmount[];
}

function formatTotal(records: readonly ZoneRecord[], locale: string): string {
  return formatDoseTotals(sumDoses(records), locale).join(' + ');
}

function buildProductAmount(records: [ZoneRecord, ...ZoneRecord[]], locale: string): ProductAmount {
  const product = { productId: records[0].productId, productName: records[0].product.brandName };
  const amountText = formatTotal(records, locale);
  if (amountText === '') return { ...product, amountText: UNKNOWN_AMOUNT_TEXT, note: null };
  if (sumDoses(records).hasMissingAmount) {
    return { ...product, amountText, note: MISSING_AMOUNTS_TEXT };
  }
  const sides = formatEachSide(records, (sideRecords) => formatTotal(sideRecords, locale));
  return { ...product, amountText, note: sides && joinSides(sides) };
}

/** In catalogue order; the two sides of a pair form one entry. */
export function sumAmountsByZone(visits: readonly Visit[], locale: string): ZoneAmounts[] {
  const records = visits.flatMap((visit) => visit.records);
  return groupByArea(records)
    .sort(([first], [second]) => compareZoneIds(first.zoneId, second.zoneId))
    .map((areaRecords) => ({
      label: formatZoneList(areaRecords.map((record) => record.zoneId)),
      products: [...groupBy(areaRecords, (record) => record.productId).values()].map((group) =>
        buildProductAmount(group, locale),
      ),
    }));
}
