import { formatNumber, toMajorUnits } from '../format';
import { parseAmount, parseMoney } from '../numberInput';
import { fromThousandths, splitEqually, toThousandths } from '../split';
import {
  formatPriceText,
  getRateKey,
  hasTypedPrice,
  normalizePriceText,
  type DraftRow,
  type PriceMode,
  type VisitDraft,
} from './draft';

/** Null when the amount is unknown or unreadable. */
export function getRowAmount(row: DraftRow, locale: string): number | null {
  return row.isAmountUnknown ? null : parseAmount(row.amountText, { locale });
}

/** The price of each row in minor units; null where the input is missing or unreadable. */
export function getRowPrices(draft: VisitDraft, locale: string): (number | null)[] {
  const { rows, priceMode } = draft;
  const format = { currency: draft.currency, locale };

  if (priceMode === 'total') {
    const totalCents = parseMoney(draft.totalText, format);
    return totalCents === null ? rows.map(() => null) : splitEqually(totalCents, rows.length);
  }

  const thousandthsByRateKey = new Map<string, number>();
  return rows.map((row) => {
    if (hasTypedPrice(row, priceMode)) return parseMoney(row.priceText, format);
    const rateKey = getRateKey(row);
    const rateCents = parseMoney(draft.rateTexts[rateKey] ?? '', format);
    const amount = getRowAmount(row, locale);
    if (rateCents === null || amount === null) return null;

    // Rounding the running total makes a product's rows sum to its rate times its whole amount.
    const getCents = (thousandths: number): number =>
      Math.round(fromThousandths(rateCents * thousandths));
    const previousThousandths = thousandthsByRateKey.get(rateKey) ?? 0;
    const nextThousandths = previousThousandths + toThousandths(amount);
    thousandthsByRateKey.set(rateKey, nextThousandths);
    return getCents(nextThousandths) - getCents(previousThousandths);
  });
}

/** Carries the computed prices into empty price fields, so that the user can adjust them. */
export function changePriceMode(draft: VisitDraft, mode: PriceMode, locale: string): VisitDraft {
  const prices = getRowPrices(draft, locale);
  const format = { currency: draft.currency, locale };
  const rows = draft.rows.map((row, index) =>
    hasTypedPrice(row, mode) && row.priceText === ''
      ? { ...row, priceText: formatPriceText(prices[index] ?? null, format) }
      : row,
  );
  return { ...draft, priceMode: mode, rows };
}

/** Keeps each typed number and changes only its currency. Nothing is converted. */
export function changeCurrency(draft: VisitDraft, currency: string, locale: string): VisitDraft {
  function relabelPrice(text: string): string {
    const cents = parseMoney(text, { currency: draft.currency, locale });
    if (cents === null) return text;
    const numberText = formatNumber(toMajorUnits(cents, draft.currency), locale);
    return normalizePriceText(numberText, { currency, locale });
  }
  return {
    ...draft,
    currency,
    totalText: relabelPrice(draft.totalText),
    rateTexts: Object.fromEntries(
      Object.entries(draft.rateTexts).map(([rateKey, text]) => [rateKey, relabelPrice(text)]),
    ),
    rows: draft.rows.map((row) => ({ ...row, priceText: relabelPrice(row.priceText) })),
  };
}
