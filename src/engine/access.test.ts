import { getAccess, getSubscriptionStatus, isPremiumActive } from './access';

const SUBSCRIPTION = {
  isPremium: true,
  productId: 'app.evenfall.premium.annual',
  expiresAt: '2027-06-01T12:00:00.000Z',
  checkedAt: '2027-05-01T12:00:00.000Z',
};

describe('isPremiumActive', () => {
  it('is false without a cached entitlement', () => {
    expect(isPremiumActive(null, '2027-05-02T00:00:00Z')).toBe(false);
  });

  it('is true exactly 3 days after expiresAt', () => {
    expect(isPremiumActive(SUBSCRIPTION, '2027-06-04T12:00:00Z')).toBe(true);
  });

  it('is false 3 days and 1 second after expiresAt', () => {
    expect(isPremiumActive(SUBSCRIPTION, '2027-06-04T12:00:01Z')).toBe(false);
  });

  it('gives no grace after a definite "no subscription"', () => {
    const entitlement = { ...SUBSCRIPTION, isPremium: false };

    expect(isPremiumActive(entitlement, '2027-05-02T00:00:00Z')).toBe(false);
  });

  it('has no end when expiresAt is null', () => {
    const entitlement = { ...SUBSCRIPTION, expiresAt: null };

    expect(isPremiumActive(entitlement, '2040-01-01T00:00:00Z')).toBe(true);
  });
});

describe('getAccess', () => {
  it.each([
    [2, true],
    [3, false],
    [10, false],
  ])('with %i treatments on free, canCreateTreatment is %s', (treatmentCount, expected) => {
    expect(getAccess(false, treatmentCount).canCreateTreatment).toBe(expected);
  });

  it('restricts every premium feature on free', () => {
    expect(getAccess(false, 0)).toEqual({
      isPremium: false,
      canCreateTreatment: true,
      canSelectProfileZones: false,
      canAddPhotos: false,
      canScanReceipts: false,
      canExport: false,
      canUseWidgets: false,
      reminderLimit: 1,
      insightsWindowDays: 90,
    });
  });

  it('restricts nothing on premium', () => {
    expect(getAccess(true, 500)).toEqual({
      isPremium: true,
      canCreateTreatment: true,
      canSelectProfileZones: true,
      canAddPhotos: true,
      canScanReceipts: true,
      canExport: true,
      canUseWidgets: true,
      reminderLimit: null,
      insightsWindowDays: null,
    });
  });
});

describe('getSubscriptionStatus', () => {
  it.each([
    ['2027-06-01T12:00:00Z', 'active'],
    ['2027-06-01T12:00:01Z', 'grace'],
    ['2027-06-04T12:00:01Z', 'unconfirmed'],
  ])('at %s is %s', (now, expected) => {
    expect(getSubscriptionStatus(SUBSCRIPTION, now)).toBe(expected);
  });

  it('is free without a subscription', () => {
    expect(getSubscriptionStatus(null, '2027-06-01T12:00:00Z')).toBe('free');
  });
});
