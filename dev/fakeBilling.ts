import type { Billing, StoreEntitlement } from '@/services/billing';
import type { System } from '@/services/system';

const YEAR_MS = 365 * 86_400_000;

export interface FakeBilling extends Billing {
  /** The store's current answer. */
  entitlement: StoreEntitlement;
  /** Grants an annual subscription that starts now. */
  grantPremium(): void;
}

export function createFakeBilling(clock: Pick<System, 'getNow'>): FakeBilling {
  const fake: FakeBilling = {
    entitlement: { isPremium: false, productId: null, expiresAt: null },
    grantPremium() {
      const expiresAt = new Date(clock.getNow().getTime() + YEAR_MS).toISOString();
      fake.entitlement = { isPremium: true, productId: 'annual', expiresAt };
    },
    getOffers: async () => [
      { productId: 'annual', period: 'year', localizedPrice: '$29.99', trialDays: 7 },
      { productId: 'monthly', period: 'month', localizedPrice: '$4.99', trialDays: 0 },
    ],
    async purchase() {
      fake.grantPremium();
      return { status: 'purchased', entitlement: fake.entitlement };
    },
    restore: async () => (fake.entitlement.isPremium ? fake.entitlement : null),
    getEntitlement: async () => fake.entitlement,
  };
  return fake;
}
