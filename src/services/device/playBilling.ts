import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';

import {
  ANNUAL_TRIAL_DAYS,
  findPlan,
  SUBSCRIPTION_PRODUCT_IDS,
  type SubscriptionPlan,
} from '@/data/subscriptions';

import { buildOffers, countPeriodDays, type StorePrice } from './storeOffers';
import type {
  PlayBillingModule,
  PlayOffer,
  PlayProduct,
  PlayPurchase,
  PlayPurchasesResult,
} from '../../../modules/store-billing/types';
import {
  NO_SUBSCRIPTION,
  type Billing,
  type Offer,
  type PurchaseResult,
  type StoreEntitlement,
} from '../billing';
import type { System } from '../system';

const RESPONSE_CODES = { ok: 0, userCanceled: 1, itemAlreadyOwned: 7 };

function assertOk(operationName: string, responseCode: number): void {
  if (responseCode !== RESPONSE_CODES.ok) {
    throw new Error(`${operationName} failed with responseCode ${responseCode}`);
  }
}

/** 0 unless `offer` is one free phase followed by the recurring price. */
function countTrialDays({ pricingPhases }: PlayOffer): number {
  const [firstPhase] = pricingPhases;
  if (pricingPhases.length !== 2 || firstPhase?.priceAmountMicros !== 0) return 0;
  return countPeriodDays(firstPhase.billingPeriod) * firstPhase.billingCycleCount;
}

/** The trial, which Play lists only for an eligible user, or else the base plan. */
function chooseOffer({ offers }: PlayProduct): PlayOffer | undefined {
  return (
    offers.find((offer) => countTrialDays(offer) > 0) ??
    offers.find((offer) => offer.pricingPhases.length === 1)
  );
}

function toStorePrices(product: PlayProduct): StorePrice[] {
  const offer = chooseOffer(product);
  const localizedPrice = offer?.pricingPhases.at(-1)?.formattedPrice;
  if (!offer || !localizedPrice) return [];
  return [{ productId: product.productId, localizedPrice, trialDays: countTrialDays(offer) }];
}

/**
 * Play reports neither an expiry nor whether a purchase is in its trial. Each confirmation
 * therefore lasts one billing period, and only until the trial's end while one could be running.
 */
function estimateExpiry(plan: SubscriptionPlan, purchaseTime: number, now: Date): Date {
  if (plan.period === 'month') return addMonths(now, 1);
  const trialEnd = addDays(purchaseTime, ANNUAL_TRIAL_DAYS);
  return trialEnd > now ? trialEnd : addYears(now, 1);
}

export function createPlayBilling(play: PlayBillingModule, clock: Pick<System, 'getNow'>): Billing {
  let updateListener: (() => void) | undefined;
  let resolveBillingFlow: ((result: PlayPurchasesResult) => void) | undefined;
  play.addListener('onPurchasesUpdated', (result) => {
    const notify = resolveBillingFlow ?? updateListener;
    resolveBillingFlow = undefined;
    notify?.(result);
  });

  /** Acknowledges the paid purchases, and returns the entitlement of the first. */
  function acceptPurchases(purchases: PlayPurchase[]): StoreEntitlement | undefined {
    const entitlements: StoreEntitlement[] = [];
    for (const purchase of purchases) {
      const plan = purchase.productIds.map(findPlan).find(Boolean);
      if (!plan || purchase.state !== 'purchased' || purchase.isSuspended) continue;
      // Play refunds a purchase that stays unacknowledged for 3 days. Every check retries.
      if (!purchase.isAcknowledged) {
        play.acknowledgePurchase(purchase.purchaseToken).catch(() => undefined);
      }
      const expiresAt = estimateExpiry(plan, purchase.purchaseTime, clock.getNow()).toISOString();
      entitlements.push({ isPremium: true, productId: plan.productId, expiresAt });
    }
    return entitlements[0];
  }

  async function queryProducts(productIds: string[]): Promise<PlayProduct[]> {
    const { responseCode, products } = await play.queryProducts(productIds);
    assertOk('queryProducts', responseCode);
    return products;
  }

  async function getOffers(): Promise<Offer[]> {
    const products = await queryProducts(SUBSCRIPTION_PRODUCT_IDS);
    return buildOffers(products.flatMap(toStorePrices));
  }

  async function queryPurchases(): Promise<PlayPurchase[]> {
    const { responseCode, purchases } = await play.queryPurchases();
    assertOk('queryPurchases', responseCode);
    return purchases;
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const entitlement = acceptPurchases(await queryPurchases());
    if (entitlement) return entitlement;

    // "No purchases" may be Play's offline cache. A product query rejects when it is offline.
    await getOffers();
    return NO_SUBSCRIPTION;
  }

  async function runBillingFlow(productId: string, offer: PlayOffer): Promise<PlayPurchasesResult> {
    const flowResult = new Promise<PlayPurchasesResult>((resolve) => {
      resolveBillingFlow = resolve;
    });
    try {
      const responseCode = await play.launchBillingFlow(productId, offer.offerToken);
      return responseCode === RESPONSE_CODES.ok
        ? await flowResult
        : { responseCode, purchases: [] };
    } finally {
      resolveBillingFlow = undefined;
    }
  }

  /** Undefined when `purchases` holds neither a paid nor a pending subscription. */
  function toPurchaseResult(purchases: PlayPurchase[]): PurchaseResult | undefined {
    const entitlement = acceptPurchases(purchases);
    if (entitlement) return { status: 'purchased', entitlement };
    return purchases.some(({ state }) => state === 'pending') ? { status: 'pending' } : undefined;
  }

  async function purchase(productId: string): Promise<PurchaseResult> {
    // The plans are separate Play subscriptions, so Play would charge for one beside the other.
    const existingResult = toPurchaseResult(await queryPurchases());
    if (existingResult) return existingResult;

    const [product] = await queryProducts([productId]);
    const offer = product && chooseOffer(product);
    if (!offer) return { status: 'failed' };

    const { responseCode, purchases } = await runBillingFlow(productId, offer);
    if (responseCode === RESPONSE_CODES.userCanceled) return { status: 'cancelled' };
    const isAlreadyOwned = responseCode === RESPONSE_CODES.itemAlreadyOwned;
    const ownedPurchases = isAlreadyOwned ? await queryPurchases() : purchases;
    return toPurchaseResult(ownedPurchases) ?? { status: 'failed' };
  }

  return {
    getOffers,
    getEntitlement,
    purchase,
    async restore() {
      const entitlement = await getEntitlement();
      return entitlement.isPremium ? entitlement : null;
    },
    setUpdateListener(listener) {
      updateListener = listener;
    },
  };
}
