import type { Product, UnitType } from '@/types/product';
import type { ZoneTreatment } from '@/types/records';

import { getUniqueValues, groupBy, sumBy } from './collections';
import { formatMoney, formatNumber, type Money } from './format';
import { fromThousandths, toThousandths } from './split';

export interface Dose extends Pick<ZoneTreatment, 'amount' | 'unitType'> {
  product: Product;
}

export interface DoseTotals {
  amounts: Record<UnitType, number>;
  hasMissingAmount: boolean;
}

type Price = Pick<ZoneTreatment, 'priceCents' | 'currency'>;

export const UNIT_LABELS: Record<UnitType, { singular: string; plural: string }> = {
  units: { singular: 'unit', plural: 'units' },
  mL: { singular: 'mL', plural: 'mL' },
  syringe: { singular: 'syringe', plural: 'syringes' },
  vial: { singular: 'vial', plural: 'vials' },
};

export const UNKNOWN_AMOUNT_TEXT = 'Amount unknown';
export const MISSING_AMOUNTS_TEXT = 'Some amounts missing';

const UNIT_TYPES = Object.keys(UNIT_LABELS) as UnitType[];

/** Sums amounts by unit. Syringes become mL only when the product defines a syringe size. */
export function sumDoses(doses: readonly Dose[]): DoseTotals {
  const amounts = { units: 0, mL: 0, syringe: 0, vial: 0 };
  for (const { amount, unitType, product } of doses) {
    if (amount === null) continue;
    if (unitType === 'syringe' && product.syringeSizeMl !== null) {
      amounts.mL += toThousandths(amount * product.syringeSizeMl);
    } else {
      amounts[unitType] += toThousandths(amount);
    }
  }
  for (const unitType of UNIT_TYPES) amounts[unitType] = fromThousandths(amounts[unitType]);
  return { amounts, hasMissingAmount: doses.some((dose) => dose.amount === null) };
}

/** `prices` must share one currency. */
export function sumCents(prices: readonly Price[]): number {
  return sumBy(prices, (price) => price.priceCents);
}

/** One total per currency; currencies are never converted. */
export function sumPrices(prices: readonly Price[]): Money[] {
  return [...groupBy(prices, (price) => price.currency)].map(([currency, group]) => ({
    currency,
    cents: sumCents(group),
  }));
}

export function formatPriceTotal(prices: readonly Price[], locale: string): string {
  return sumPrices(prices)
    .map((money) => formatMoney(money, locale))
    .join(' · ');
}

/** Distinct brand families. A product whose brand is unknown is not a brand. */
export function listBrands(doses: readonly Pick<Dose, 'product'>[]): string[] {
  return getUniqueValues(doses.flatMap(({ product }) => product.brandFamily ?? []));
}

export function formatAmount(amount: number, unitType: UnitType, locale: string): string {
  const { singular, plural } = UNIT_LABELS[unitType];
  return `${formatNumber(amount, locale)} ${amount === 1 ? singular : plural}`;
}

/** One text per unit that has an amount: ["40 units", "1.5 mL"]. */
export function formatDoseTotals({ amounts }: DoseTotals, locale: string): string[] {
  return UNIT_TYPES.filter((unitType) => amounts[unitType] > 0).map((unitType) =>
    formatAmount(amounts[unitType], unitType, locale),
  );
}

export function getBrandLabel(product: Product): string {
  return product.brandFamily ?? 'Brand unknown';
}
