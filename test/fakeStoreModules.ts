export const ANNUAL_ID = 'app.evenfall.premium.annual';
export const MONTHLY_ID = 'app.evenfall.premium.monthly';

/** `emitEvent` calls the listener that the adapter added. */
function createEventEmitter() {
  const listeners = [];
  return {
    addListener: (_eventName, listener) => listeners.push(listener),
    emitEvent: (payload) => listeners.forEach((listener) => listener(payload)),
  };
}

export function buildStoreKitProduct(fields = {}) {
  return {
    productId: ANNUAL_ID,
    displayPrice: '£24.99',
    isEligibleForIntroOffer: true,
    introOffer: null,
    ...fields,
  };
}

/** The iOS side of `modules/store-billing`, online and without a subscription. */
export function createFakeStoreKit() {
  return {
    store: 'appStore',
    getProducts: jest.fn(async () => [buildStoreKitProduct()]),
    purchase: jest.fn(),
    getCurrentEntitlements: jest.fn(async () => []),
    getSubscriptionStatuses: jest.fn(async () => []),
    getUnfinishedTransactions: jest.fn(async () => []),
    finishTransaction: jest.fn(async () => {}),
    sync: jest.fn(async () => {}),
    ...createEventEmitter(),
  };
}

export const PLAY_BASE_OFFER = {
  offerToken: 'base-token',
  pricingPhases: [
    {
      formattedPrice: '£24.99',
      priceAmountMicros: 24_990_000,
      billingPeriod: 'P1Y',
      billingCycleCount: 0,
    },
  ],
};

/** The Android side of `modules/store-billing`, online and without a subscription. */
export function createFakePlayBilling() {
  const products = [{ productId: ANNUAL_ID, offers: [PLAY_BASE_OFFER] }];
  return {
    store: 'googlePlay',
    queryProducts: jest.fn(async () => ({ responseCode: 0, products })),
    queryPurchases: jest.fn(async () => ({ responseCode: 0, purchases: [] })),
    launchBillingFlow: jest.fn(async () => 0),
    acknowledgePurchase: jest.fn(async () => 0),
    ...createEventEmitter(),
  };
}
