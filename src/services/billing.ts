import type { SubscriptionPlan } from '@/data/subscriptions';
import type { Entitlement } from '@/types/entitlement';

export type StoreEntitlement = Omit<Entitlement, 'checkedAt'>;

export const NO_SUBSCRIPTION: StoreEntitlement = {
  isPremium: false,
  productId: null,
  expiresAt: null,
};

export interface Offer extends SubscriptionPlan {
  localizedPrice: string;
  /** 0 when the offer has no trial or the user is not eligible for it. */
  trialDays: number;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'cancelled' | 'pending' | 'failed' };

/** Each asynchronous method rejects when the store is unreachable. */
export interface Billing {
  /** At least one offer, the annual one first. */
  getOffers(): Promise<Offer[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Null means that the store account definitely has no subscription. */
  restore(): Promise<StoreEntitlement | null>;
  /** A definite answer: an offline "no purchases" from the store's cache rejects instead. */
  getEntitlement(): Promise<StoreEntitlement>;
  /** Sets the one listener for changes made outside the app, such as an approval or a refund. */
  setUpdateListener(listener: () => void): void;
}
