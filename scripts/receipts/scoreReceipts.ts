import { readFileSync } from 'node:fs';

import { BUILT_IN_PRODUCTS } from '@/data/products';
import { normalizeName } from '@/engine/names';
import { joinBoxes, type TextBox } from '@/engine/receipt/joinBoxes';
import { parseReceipt } from '@/engine/receipt/parseReceipt';
import { isBranded } from '@/engine/receipt/product';
import type { ParsedReceipt, ReceiptItem } from '@/types/receipt';

type LabelledItem = Omit<ReceiptItem, 'zoneIds'>;

export interface LabelledReceipt {
  id: string;
  locale: string;
  today: string;
  /** A receipt has either printed rows or OCR boxes. */
  lines?: string[];
  boxes?: TextBox[];
  /** A field without a label is not scored. */
  expected: {
    date: string | null;
    totalCents: number | null;
    merchant?: string;
    providerNames?: string[];
    currency?: string | null;
    items?: LabelledItem[];
  };
}

/** One comparison of a parsed value with its label. */
export interface Outcome {
  receiptId: string;
  field: string;
  isCorrect: boolean;
  expected: unknown;
  actual: unknown;
}

type Comparison = Omit<Outcome, 'receiptId'>;

export function readJsonLines<Entry>(path: string): Entry[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => JSON.parse(line) as Entry);
}

function compareValues(field: string, expected: unknown, actual: unknown): Comparison[] {
  return expected === undefined
    ? []
    : [{ field, isCorrect: expected === actual, expected, actual }];
}

function compareProvider(expected: string[] | undefined, actual: string | null): Comparison[] {
  if (!expected) return [];
  const getKey = (name: string): string => normalizeName(name).replace(/[^a-z0-9]/g, '');
  const isCorrect =
    actual === null ? expected.length === 0 : expected.map(getKey).includes(getKey(actual));
  return [{ field: 'provider', isCorrect, expected, actual }];
}

/** Labels leave a count of vials null, so any count of vials matches a null amount. */
function isSameItem(expected: LabelledItem, actual: ReceiptItem): boolean {
  const isSameDose =
    (expected.amount === actual.amount && expected.unitType === actual.unitType) ||
    (expected.amount === null && actual.unitType === 'vial');
  return (
    isSameDose &&
    expected.productId === actual.productId &&
    expected.priceCents === actual.priceCents
  );
}

function isBrandedItem({ productId }: ReceiptItem): boolean {
  return BUILT_IN_PRODUCTS.some((product) => product.id === productId && isBranded(product));
}

function compareItems(
  expectedItems: LabelledItem[] | undefined,
  items: ReceiptItem[],
): Comparison[] {
  if (!expectedItems) return [];
  const unmatchedItems = items.filter(isBrandedItem);
  const comparisons = expectedItems.flatMap((expected) => {
    const index = unmatchedItems.findIndex((item) => isSameItem(expected, item));
    const [actual = null] = index === -1 ? [] : unmatchedItems.splice(index, 1);
    const recall = { field: 'item recall', isCorrect: actual !== null, expected, actual };
    if (!actual) return [recall];
    return [
      recall,
      { ...recall, field: 'item precision' },
      ...compareValues('lot of matched items', expected.lotNumber, actual.lotNumber),
    ];
  });
  return [
    ...comparisons,
    ...unmatchedItems.flatMap((item) => compareValues('item precision', null, item)),
  ];
}

function compareReceipt(
  expected: LabelledReceipt['expected'],
  actual: ParsedReceipt,
): Comparison[] {
  const providerNames = expected.merchant ? [expected.merchant] : expected.providerNames;
  return [
    ...compareValues('date', expected.date, actual.date),
    ...compareValues('total', expected.totalCents, actual.totalCents),
    ...compareValues('currency', expected.currency, actual.currency),
    ...compareProvider(providerNames, actual.providerName),
    ...compareItems(expected.items, actual.items),
  ];
}

export function scoreReceipt(receipt: LabelledReceipt): Outcome[] {
  const { id, lines, boxes = [], locale, today, expected } = receipt;
  const actual = parseReceipt(lines ?? joinBoxes(boxes), { locale, today });
  return compareReceipt(expected, actual).map((comparison) => ({ receiptId: id, ...comparison }));
}
