import { findPlan, SUBSCRIPTION_PRODUCT_IDS } from '@/data/subscriptions';

import { buildOffers, countPeriodDays, type StorePrice } from './storeOffers';
import type {
  StoreKitModule,
  StoreKitProduct,
  StoreKitStatus,
  StoreKitTransaction,
} from '../../../modules/store-billing/types';
import {
  NO_SUBSCRIPTION,
  type Billing,
  type Offer,
  type PurchaseResult,
  type StoreEntitlement,
} from '../billing';
import type { System } from '../system';

function toStorePrice(product: StoreKitProduct): StorePrice {
  const { productId, displayPrice, isEligibleForIntroOffer, introOffer } = product;
  const hasTrial = isEligibleForIntroOffer && introOffer?.isFreeTrial;
  const trialDays = hasTrial ? countPeriodDays(introOffer.period) * introOffer.periodCount : 0;
  return { productId, localizedPrice: displayPrice, trialDays };
}

function isPremiumTransaction({ isVerified, productId }: StoreKitTransaction): boolean {
  return isVerified && findPlan(productId) !== undefined;
}

function isEntitledStatus({ state, transaction }: StoreKitStatus): boolean {
  return (state === 'subscribed' || state === 'inGracePeriod') && isPremiumTransaction(transaction);
}

function getExpirationTime(transaction: StoreKitTransaction): number {
  return transaction.expirationTime ?? 0;
}

function toEntitlement(transaction: StoreKitTransaction, minimumEndTime = 0): StoreEntitlement {
  const endTime = Math.max(getExpirationTime(transaction), minimumEndTime);
  const expiresAt = new Date(endTime).toISOString();
  return { isPremium: true, productId: transaction.productId, expiresAt };
}

export function createStoreKitBilling(
  storeKit: StoreKitModule,
  clock: Pick<System, 'getNow'>,
): Billing {
  let updateListener: (() => void) | undefined;
  storeKit.addListener('onTransactionUpdated', () => updateListener?.());

  function isCurrentPremium(transaction: StoreKitTransaction): boolean {
    const isUnexpired = getExpirationTime(transaction) > clock.getNow().getTime();
    return isUnexpired && isPremiumTransaction(transaction);
  }

  /**
   * Runs in the background, and the next check repeats it after a failure. Nothing is lost if the
   * app stops before it caches the answer: a finished subscription stays a current entitlement.
   */
  function finishVerifiedTransactions(): void {
    storeKit
      .getUnfinishedTransactions()
      .then((transactions) => transactions.filter(isPremiumTransaction))
      .then((verified) =>
        Promise.all(verified.map(({ transactionId }) => storeKit.finishTransaction(transactionId))),
      )
      .catch(() => undefined);
  }

  async function getOffers(): Promise<Offer[]> {
    const products = await storeKit.getProducts(SUBSCRIPTION_PRODUCT_IDS);
    return buildOffers(products.map(toStorePrice));
  }

  /** Rejects when the App Store is unreachable. */
  async function findEntitledStatus(): Promise<StoreKitStatus | undefined> {
    const offers = await getOffers();
    const requests = offers.map((offer) => storeKit.getSubscriptionStatuses(offer.productId));
    return (await Promise.all(requests)).flat().find(isEntitledStatus);
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const transactions = await storeKit.getCurrentEntitlements();
    finishVerifiedTransactions();
    const currentTransaction = transactions.find(isCurrentPremium);
    if (currentTransaction) return toEntitlement(currentTransaction);

    // An empty or expired list may be StoreKit's offline cache, so the App Store must confirm it.
    const status = await findEntitledStatus();
    const transaction = status?.transaction ?? transactions.find(isPremiumTransaction);
    if (!transaction) return NO_SUBSCRIPTION;
    const graceEndTime = status?.gracePeriodExpirationTime ?? 0;
    return toEntitlement(transaction, Math.max(graceEndTime, clock.getNow().getTime()));
  }

  async function purchase(productId: string): Promise<PurchaseResult> {
    const result = await storeKit.purchase(productId);
    switch (result.status) {
      case 'success':
        finishVerifiedTransactions();
        // An expired transaction here is an old, unfinished one; the user has not paid.
        return isCurrentPremium(result.transaction)
          ? { status: 'purchased', entitlement: toEntitlement(result.transaction) }
          : { status: 'failed' };
      case 'userCancelled':
        return { status: 'cancelled' };
      case 'pending':
        return { status: 'pending' };
      case 'unknown':
        return { status: 'failed' };
    }
  }

  return {
    getOffers,
    getEntitlement,
    purchase,
    async restore() {
      await storeKit.sync();
      const entitlement = await getEntitlement();
      return entitlement.isPremium ? entitlement : null;
    },
    setUpdateListener(listener) {
      updateListener = listener;
    },
  };
}
