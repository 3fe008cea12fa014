import type { Entitlement } from '@/types/entitlement';

export type StoreEntitlement = Omit<Entitlement, 'checkedAt'>;

export interface Offer {
  productId: string;
  period: 'month' | 'year';
  localizedPrice: string;
  /** 0 when the offer has no trial or the user is not eligible for it. */
  trialDays: number;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'cancelled' | 'pending' | 'failed' };

/** Each method rejects when the store is unreachable. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement | null>;
  getEntitlement(): Promise<StoreEntitlement>;
}
