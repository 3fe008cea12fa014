import type { CalendarDate } from '@/types/primitives';
import type { Product, UnitType } from '@/types/product';
import type { Provider } from '@/types/records';
import type { ZoneId } from '@/types/zone';

import { formatMoney, formatNumber } from '../format';
import { parseAmount, parseMoney } from '../numberInput';

export type PriceMode = 'perZone' | 'perUnit' | 'total';

interface RowValues {
  productId: string | null;
  amountText: string;
  unitType: UnitType;
  priceText: string;
  lotNumber: string;
}

/** One row of step 3. Numbers stay as typed until Save. */
export interface DraftRow extends RowValues {
  /** One zone, both sides of a pair, or none for a scanned line that awaits its zones. */
  zoneIds: ZoneId[];
  isAmountUnknown: boolean;
  /** The values read from a receipt. A field is marked while it still equals its entry here. */
  scanned: Partial<RowValues>;
}

interface VisitValues {
  date: CalendarDate;
  providerId: string | null;
  totalText: string;
}

/** The values of the log form. */
export interface VisitDraft extends VisitValues {
  notes: string;
  currency: string;
  isTouchUp: boolean;
  priceMode: PriceMode;
  /** The price per unit, by `getRateKey`. */
  rateTexts: Record<string, string>;
  rows: DraftRow[];
  /** Created in the form. Save stores only those that the visit uses. */
  newProviders: Pick<Provider, 'id' | 'name'>[];
  newProducts: Product[];
  scanned: Partial<VisitValues>;
  /** The scanned image, in the cache. */
  receiptUri: string | null;
  isReceiptKept: boolean;
}

/** What the numbers of a draft are read and written with. */
export interface NumberFormat {
  currency: string;
  locale: string;
}

export function createDraft(
  fields: Pick<VisitDraft, 'date' | 'providerId' | 'currency'>,
): VisitDraft {
  return {
    notes: '',
    isTouchUp: false,
    priceMode: 'perZone',
    rateTexts: {},
    totalText: '',
    rows: [],
    newProviders: [],
    newProducts: [],
    scanned: {},
    receiptUri: null,
    isReceiptKept: false,
    ...fields,
  };
}

export function createRow(fields: Partial<DraftRow> & Pick<DraftRow, 'zoneIds'>): DraftRow {
  return {
    productId: null,
    amountText: '',
    isAmountUnknown: false,
    unitType: 'units',
    priceText: '',
    lotNumber: '',
    scanned: {},
    ...fields,
  };
}

/** A product that is dosed in two units within a visit has a rate for each. */
export function getRateKey(row: Pick<DraftRow, 'productId' | 'unitType'>): string {
  return `${row.productId}_${row.unitType}`;
}

/** In per-unit mode, a row without an amount has nothing to multiply and takes a typed price. */
export function hasTypedPrice(row: Pick<DraftRow, 'isAmountUnknown'>, mode: PriceMode): boolean {
  return mode === 'perZone' || (mode === 'perUnit' && row.isAmountUnknown);
}

export function formatPriceText(cents: number | null, { currency, locale }: NumberFormat): string {
  return cents === null ? '' : formatMoney({ cents, currency }, locale);
}

export function formatAmountText(amount: number | null, locale: string): string {
  return amount === null ? '' : formatNumber(amount, locale);
}

/** Shows how `text` was understood. Invalid text is returned unchanged. */
export function normalizePriceText(text: string, format: NumberFormat): string {
  return formatPriceText(parseMoney(text, format), format) || text;
}

export function normalizeAmountText(text: string, locale: string): string {
  return formatAmountText(parseAmount(text, { locale }), locale) || text;
}

/** Both drafts descend from one `createDraft` call, so their keys are in the same order. */
export function hasDraftChanged(initialDraft: VisitDraft, draft: VisitDraft): boolean {
  return JSON.stringify(initialDraft) !== JSON.stringify(draft);
}
