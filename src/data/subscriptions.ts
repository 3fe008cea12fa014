export interface SubscriptionPlan {
  /** The same identifier in App Store Connect and the Play Console. */
  productId: string;
  period: 'month' | 'year';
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

/** The trial that is configured in both stores. The Paywall shows the store's own answer. */
export const ANNUAL_TRIAL_DAYS = 7;

/** In the Paywall's order. */
export const SUBSCRIPTION_PLANS = [ANNUAL_PLAN, MONTHLY_PLAN];

export const SUBSCRIPTION_PRODUCT_IDS = SUBSCRIPTION_PLANS.map((plan) => plan.productId);

export function findPlan(productId: string | null): SubscriptionPlan | undefined {
  return SUBSCRIPTION_PLANS.find((plan) => plan.productId === productId);
}
