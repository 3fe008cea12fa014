import { createDeviceBilling } from './billing';
import {
  ANNUAL_ID,
  createFakePlayBilling,
  MONTHLY_ID,
  PLAY_BASE_OFFER,
} from '../../../test/fakeStoreModules';
import { flushPromises } from '../../../test/launchStore';

const USER_CANCELED = 1;
const ITEM_ALREADY_OWNED = 7;
const NETWORK_ERROR = 12;
const FAILURE_CODES = [-2, -1, 2, 3, 4, 5, 6, 8, NETWORK_ERROR];

function buildIntroOffer(firstPhaseFields) {
  const firstPhase = {
    formattedPrice: 'Free',
    priceAmountMicros: 0,
    billingPeriod: 'P1W',
    billingCycleCount: 1,
    ...firstPhaseFields,
  };
  return {
    offerToken: 'intro-token',
    pricingPhases: [firstPhase, ...PLAY_BASE_OFFER.pricingPhases],
  };
}

function buildPurchase({ purchasedAt = '2025-03-01T12:00:00Z', ...fields } = {}) {
  return {
    purchaseToken: 'purchase-token',
    productIds: [ANNUAL_ID],
    state: 'purchased',
    purchaseTime: Date.parse(purchasedAt),
    isAcknowledged: false,
    isSuspended: false,
    ...fields,
  };
}

let play;
let billing;

beforeEach(() => {
  play = createFakePlayBilling();
  billing = createDeviceBilling(play, { getNow: () => new Date('2027-01-10T12:00:00Z') });
});

function setAnnualOffers(offers) {
  const products = [{ productId: ANNUAL_ID, offers }];
  play.queryProducts.mockResolvedValue({ responseCode: 0, products });
}

function setOwnedPurchase(fields) {
  play.queryPurchases.mockResolvedValue({ responseCode: 0, purchases: [buildPurchase(fields)] });
}

/** Buys the annual plan, and ends the payment sheet with the given result. */
async function completeBillingFlow({ responseCode = 0, purchases = [] }) {
  const result = billing.purchase(ANNUAL_ID);
  await flushPromises();
  play.emitEvent({ responseCode, purchases });
  return result;
}

describe('getOffers', () => {
  it.each([
    ['P1W', 7],
    ['P3D', 3],
    ['P4W2D', 30],
  ])('reads the free phase %s as %i days before the recurring price', async (period, expected) => {
    setAnnualOffers([PLAY_BASE_OFFER, buildIntroOffer({ billingPeriod: period })]);

    expect(await billing.getOffers()).toMatchObject([
      { productId: ANNUAL_ID, localizedPrice: '£24.99', trialDays: expected },
    ]);
  });

  it('has no trial when Play lists only the base plan', async () => {
    expect(await billing.getOffers()).toMatchObject([{ localizedPrice: '£24.99', trialDays: 0 }]);
  });

  it('does not present a discounted phase as a trial', async () => {
    setAnnualOffers([buildIntroOffer({ priceAmountMicros: 990_000 }), PLAY_BASE_OFFER]);

    expect(await billing.getOffers()).toMatchObject([{ localizedPrice: '£24.99', trialDays: 0 }]);
  });

  it('rejects a product without offers', async () => {
    setAnnualOffers([]);

    await expect(billing.getOffers()).rejects.toThrow('the store returned no product');
  });
});

describe('purchase', () => {
  it('passes the offerToken of the trial that was shown', async () => {
    setAnnualOffers([PLAY_BASE_OFFER, buildIntroOffer()]);

    await completeBillingFlow({ responseCode: USER_CANCELED });

    expect(play.launchBillingFlow.mock.calls).toEqual([[ANNUAL_ID, 'intro-token']]);
  });

  it('grants and acknowledges a completed purchase', async () => {
    const result = await completeBillingFlow({ purchases: [buildPurchase()] });

    expect(result).toMatchObject({ status: 'purchased', entitlement: { isPremium: true } });
    expect(play.acknowledgePurchase.mock.calls).toEqual([['purchase-token']]);
  });

  it('neither grants nor acknowledges a pending purchase', async () => {
    const result = await completeBillingFlow({ purchases: [buildPurchase({ state: 'pending' })] });

    expect(result).toEqual({ status: 'pending' });
    expect(play.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('is cancelled when the user closes the payment sheet', async () => {
    expect(await completeBillingFlow({ responseCode: USER_CANCELED })).toEqual({
      status: 'cancelled',
    });
  });

  it.each(FAILURE_CODES)('fails on responseCode %i', async (responseCode) => {
    expect(await completeBillingFlow({ responseCode })).toEqual({ status: 'failed' });
  });

  it('fails when the payment sheet does not open', async () => {
    play.launchBillingFlow.mockResolvedValue(NETWORK_ERROR);

    expect(await billing.purchase(ANNUAL_ID)).toEqual({ status: 'failed' });
  });

  describe.each(['purchased', 'pending'])('with an existing purchase in the state %s', (state) => {
    it('returns that state', async () => {
      setOwnedPurchase({ state });

      expect((await billing.purchase(ANNUAL_ID)).status).toBe(state);
    });

    it('does not sell the other plan as well', async () => {
      setOwnedPurchase({ state, productIds: [MONTHLY_ID] });

      await completeBillingFlow({ responseCode: USER_CANCELED });

      expect(play.launchBillingFlow).not.toHaveBeenCalled();
    });

    it('returns that state when only ITEM_ALREADY_OWNED reveals the purchase', async () => {
      setOwnedPurchase({ state });
      play.queryPurchases.mockResolvedValueOnce({ responseCode: 0, purchases: [] });

      const result = await completeBillingFlow({ responseCode: ITEM_ALREADY_OWNED });

      expect(result.status).toBe(state);
    });
  });

  it('does not open the payment sheet when the purchase query fails', async () => {
    play.queryPurchases.mockResolvedValue({ responseCode: NETWORK_ERROR, purchases: [] });

    await expect(billing.purchase(ANNUAL_ID)).rejects.toThrow('queryPurchases failed');
    expect(play.launchBillingFlow).not.toHaveBeenCalled();
  });
});

describe('getEntitlement', () => {
  it.each([
    ['a monthly plan after one month', { productIds: [MONTHLY_ID] }, '2027-02-10T12:00:00.000Z'],
    ['an annual plan after one year', {}, '2028-01-10T12:00:00.000Z'],
    ['a trial at its end', { purchasedAt: '2027-01-08T12:00:00Z' }, '2027-01-15T12:00:00.000Z'],
  ])('expires %s', async (_description, fields, expected) => {
    setOwnedPurchase(fields);

    expect(await billing.getEntitlement()).toMatchObject({ isPremium: true, expiresAt: expected });
  });

  it.each([
    ['pending', { state: 'pending' }],
    ['unspecified', { state: 'unspecified' }],
    ['suspended', { isSuspended: true }],
    ['for another product', { productIds: ['app.evenfall.other'] }],
  ])('is not premium when the purchase is %s', async (_description, fields) => {
    setOwnedPurchase(fields);

    expect(await billing.getEntitlement()).toMatchObject({ isPremium: false });
  });

  it('grants premium and retries at the next check when acknowledging fails', async () => {
    setOwnedPurchase();
    play.acknowledgePurchase.mockRejectedValueOnce(new Error('startConnection failed'));

    expect((await billing.getEntitlement()).isPremium).toBe(true);
    await billing.getEntitlement();

    expect(play.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  it('does not acknowledge twice', async () => {
    setOwnedPurchase({ isAcknowledged: true });

    await billing.getEntitlement();

    expect(play.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('rejects "no purchases" when the product query fails', async () => {
    play.queryProducts.mockResolvedValue({ responseCode: NETWORK_ERROR, products: [] });

    await expect(billing.getEntitlement()).rejects.toThrow(
      'queryProducts failed with responseCode 12',
    );
  });

  it.each(FAILURE_CODES)('rejects on responseCode %i', async (responseCode) => {
    play.queryPurchases.mockResolvedValue({ responseCode, purchases: [] });

    await expect(billing.getEntitlement()).rejects.toThrow('queryPurchases failed');
  });
});

describe('restore', () => {
  it('returns the owned subscription', async () => {
    setOwnedPurchase();

    expect(await billing.restore()).toMatchObject({ isPremium: true, productId: ANNUAL_ID });
  });

  it('returns null without a subscription', async () => {
    expect(await billing.restore()).toBeNull();
  });
});

it('reports a pending purchase that completes after its payment sheet closed', async () => {
  const listener = jest.fn();
  billing.setUpdateListener(listener);
  await completeBillingFlow({ purchases: [buildPurchase({ state: 'pending' })] });

  play.emitEvent({ responseCode: 0, purchases: [buildPurchase()] });

  expect(listener).toHaveBeenCalledTimes(1);
});
