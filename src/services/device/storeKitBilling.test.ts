import { createDeviceBilling } from './billing';
import {
  ANNUAL_ID,
  buildStoreKitProduct,
  createFakeStoreKit,
  MONTHLY_ID,
} from '../../../test/fakeStoreModules';
import { flushPromises } from '../../../test/launchStore';

const NOW = '2027-01-10T12:00:00.000Z';
const FREE_WEEK = { isFreeTrial: true, period: 'P1W', periodCount: 1 };
const ANNUAL_ENTITLEMENT = {
  isPremium: true,
  productId: ANNUAL_ID,
  expiresAt: '2027-06-01T12:00:00.000Z',
};

function buildTransaction({ expiresAt = '2027-06-01T12:00:00Z', ...fields } = {}) {
  const expirationTime = Date.parse(expiresAt);
  return { transactionId: '1', productId: ANNUAL_ID, isVerified: true, expirationTime, ...fields };
}

const EXPIRED_TRANSACTION = buildTransaction({ expiresAt: '2027-01-01T12:00:00Z' });

function buildStatus(fields) {
  return { transaction: EXPIRED_TRANSACTION, gracePeriodExpirationTime: null, ...fields };
}

let storeKit;
let billing;

beforeEach(() => {
  storeKit = createFakeStoreKit();
  billing = createDeviceBilling(storeKit, { getNow: () => new Date(NOW) });
});

describe('getOffers', () => {
  it('lists the annual offer first, with the store prices', async () => {
    storeKit.getProducts.mockResolvedValue([
      buildStoreKitProduct({ productId: MONTHLY_ID, displayPrice: '£3.99' }),
      buildStoreKitProduct({ introOffer: FREE_WEEK }),
    ]);

    expect(await billing.getOffers()).toMatchObject([
      { productId: ANNUAL_ID, period: 'year', localizedPrice: '£24.99', trialDays: 7 },
      { productId: MONTHLY_ID, period: 'month', localizedPrice: '£3.99', trialDays: 0 },
    ]);
  });

  it.each([
    ['the user is not eligible', { isEligibleForIntroOffer: false, introOffer: FREE_WEEK }],
    ['the user is eligible but no offer exists', { introOffer: null }],
    ['the offer is a discount', { introOffer: { ...FREE_WEEK, isFreeTrial: false } }],
  ])('has no trial when %s', async (_description, fields) => {
    storeKit.getProducts.mockResolvedValue([buildStoreKitProduct(fields)]);

    expect(await billing.getOffers()).toMatchObject([{ trialDays: 0 }]);
  });

  it('rejects an empty product list', async () => {
    storeKit.getProducts.mockResolvedValue([]);

    await expect(billing.getOffers()).rejects.toThrow('the store returned no product');
  });
});

describe('purchase', () => {
  it('grants premium for a verified transaction', async () => {
    storeKit.purchase.mockResolvedValue({ status: 'success', transaction: buildTransaction() });

    expect(await billing.purchase(ANNUAL_ID)).toEqual({
      status: 'purchased',
      entitlement: ANNUAL_ENTITLEMENT,
    });
  });

  it('finishes the transaction', async () => {
    const transaction = buildTransaction({ transactionId: '42' });
    storeKit.purchase.mockResolvedValue({ status: 'success', transaction });
    storeKit.getUnfinishedTransactions.mockResolvedValue([transaction]);

    await billing.purchase(ANNUAL_ID);
    await flushPromises();

    expect(storeKit.finishTransaction.mock.calls).toEqual([['42']]);
  });

  it.each([
    ['unverified', buildTransaction({ isVerified: false })],
    ['already expired', EXPIRED_TRANSACTION],
  ])('fails when the transaction is %s', async (_description, transaction) => {
    storeKit.purchase.mockResolvedValue({ status: 'success', transaction });

    expect(await billing.purchase(ANNUAL_ID)).toEqual({ status: 'failed' });
  });

  it.each([
    ['userCancelled', 'cancelled'],
    ['pending', 'pending'],
    ['unknown', 'failed'],
  ])('maps %s to %s', async (status, expected) => {
    storeKit.purchase.mockResolvedValue({ status });

    expect(await billing.purchase(ANNUAL_ID)).toEqual({ status: expected });
  });
});

describe('getEntitlement', () => {
  it('answers from an unexpired transaction while offline', async () => {
    storeKit.getCurrentEntitlements.mockResolvedValue([buildTransaction()]);
    storeKit.getProducts.mockRejectedValue(new Error('networkError'));

    expect(await billing.getEntitlement()).toEqual(ANNUAL_ENTITLEMENT);
  });

  it.each([
    ['no transaction', []],
    ['an unverified transaction', [buildTransaction({ isVerified: false })]],
    ['another product', [buildTransaction({ productId: 'app.evenfall.other' })]],
  ])('is not premium with %s', async (_description, transactions) => {
    storeKit.getCurrentEntitlements.mockResolvedValue(transactions);

    expect(await billing.getEntitlement()).toMatchObject({ isPremium: false });
  });

  it.each(['expired', 'revoked', 'inBillingRetryPeriod', 'unknown'])(
    'is not premium in the state %s',
    async (state) => {
      storeKit.getSubscriptionStatuses.mockResolvedValue([buildStatus({ state })]);

      expect(await billing.getEntitlement()).toMatchObject({ isPremium: false });
    },
  );

  it.each(['getProducts', 'getSubscriptionStatuses'])(
    'rejects an empty list when %s fails',
    async (methodName) => {
      storeKit[methodName].mockRejectedValue(new Error('networkError'));

      await expect(billing.getEntitlement()).rejects.toThrow('networkError');
    },
  );

  it('uses the status when the local list lags behind it', async () => {
    storeKit.getSubscriptionStatuses.mockResolvedValue([
      buildStatus({ state: 'subscribed', transaction: buildTransaction() }),
    ]);

    expect(await billing.getEntitlement()).toEqual(ANNUAL_ENTITLEMENT);
  });

  it('expires at the end of the billing grace period', async () => {
    const gracePeriodExpirationTime = Date.parse('2027-01-17T12:00:00Z');
    storeKit.getCurrentEntitlements.mockResolvedValue([EXPIRED_TRANSACTION]);
    storeKit.getSubscriptionStatuses.mockResolvedValue([
      buildStatus({ state: 'inGracePeriod', gracePeriodExpirationTime }),
    ]);

    expect((await billing.getEntitlement()).expiresAt).toBe('2027-01-17T12:00:00.000Z');
  });

  it('keeps premium for a verified transaction past its expiration', async () => {
    storeKit.getCurrentEntitlements.mockResolvedValue([EXPIRED_TRANSACTION]);

    expect(await billing.getEntitlement()).toMatchObject({ isPremium: true, expiresAt: NOW });
  });

  it('does not extend an expired transaction while offline', async () => {
    storeKit.getCurrentEntitlements.mockResolvedValue([EXPIRED_TRANSACTION]);
    storeKit.getProducts.mockRejectedValue(new Error('networkError'));

    await expect(billing.getEntitlement()).rejects.toThrow('networkError');
  });

  it('finishes only the verified unfinished transactions', async () => {
    storeKit.getUnfinishedTransactions.mockResolvedValue([
      buildTransaction({ transactionId: '7', isVerified: false }),
      buildTransaction({ transactionId: '8' }),
    ]);

    await billing.getEntitlement();
    await flushPromises();

    expect(storeKit.finishTransaction.mock.calls).toEqual([['8']]);
  });

  it('never asks the user to authenticate', async () => {
    await billing.getEntitlement();

    expect(storeKit.sync).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('returns the subscription that a sync brings', async () => {
    storeKit.sync.mockImplementation(async () => {
      storeKit.getCurrentEntitlements.mockResolvedValue([buildTransaction()]);
    });

    expect(await billing.restore()).toEqual(ANNUAL_ENTITLEMENT);
  });

  it('returns null without a subscription', async () => {
    expect(await billing.restore()).toBeNull();
  });

  it('rejects when the user cancels the sign-in', async () => {
    storeKit.sync.mockRejectedValue(new Error('userCancelled'));

    await expect(billing.restore()).rejects.toThrow('userCancelled');
  });
});

it('reports a transaction that was made outside the app', () => {
  const listener = jest.fn();
  billing.setUpdateListener(listener);

  storeKit.emitEvent();

  expect(listener).toHaveBeenCalledTimes(1);
});
