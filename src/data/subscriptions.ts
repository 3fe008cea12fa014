export type BillingPeriod = 'month' | 'year';

export interface SubscriptionPlan {
  /** The same identifier in App Store Connect and the Play Console. */
  productId: string;
  period: BillingPeriod;
  name: string;
}

export const ANNUAL_PLAN: SubscriptionPlan = {
  productId: 'app.evenfall.premium.annual',
  period: 'year',
  name: 'Annual',
};

export const MONTHLY_PLAN: SubscriptionPlan = {
  productId: 'app.evenfall.premium.monthly',
  period: 'month',
  name: 'Monthly',
};

/** In the Paywall's order. */
export const SUBSCRIPTION_PLANS = [ANNUAL_PLAN, MONTHLY_PLAN];

export function findPlan(productId: string | null): SubscriptionPlan | undefined {
  return SUBSCRIPTION_PLANS.find((plan) => plan.productId === productId);
}
