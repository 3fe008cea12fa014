import { SUBSCRIPTION_PLANS, SUBSCRIPTION_PRODUCT_IDS } from '@/data/subscriptions';

import type { Offer } from '../billing';

const DAYS_PER_UNIT: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

export type StorePrice = Pick<Offer, 'productId' | 'localizedPrice' | 'trialDays'>;

/** The length of an ISO 8601 date duration such as `P1W` or `P4W2D`. */
export function countPeriodDays(period: string): number {
  return [...period.matchAll(/(\d+)([DWMY])/g)].reduce(
    (dayCount, [, value, unit = '']) => dayCount + Number(value) * (DAYS_PER_UNIT[unit] ?? 0),
    0,
  );
}

/** Throws when `prices` covers no plan: an unreachable store can answer with an empty list. */
export function buildOffers(prices: StorePrice[]): Offer[] {
  const offers = SUBSCRIPTION_PLANS.flatMap((plan) => {
    const price = prices.find(({ productId }) => productId === plan.productId);
    return price ? [{ ...plan, ...price }] : [];
  });
  if (offers.length === 0) {
    throw new Error(`the store returned no product for ${SUBSCRIPTION_PRODUCT_IDS.join(', ')}`);
  }
  return offers;
}
