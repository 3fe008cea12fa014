import { purchasePremium, restorePremium } from './billingThunks';
import { appForegrounded } from './events';
import { selectAccess } from './selectors';
import { ENTITLEMENT_KEY } from './storageKeys';
import { createTestServices } from '../../test/createTestServices';
import { flushPromises, launchStore } from '../../test/launchStore';

const MONTHLY_ID = 'app.evenfall.premium.monthly';

const getIsPremium = (store) => selectAccess(store.getState()).isPremium;
const getIsChecking = (store) => store.getState().entitlement.isChecking;

/** Launches with `options`, after `configureBilling` has set the fake's switches. */
function launchWithBilling(configureBilling, options) {
  const services = createTestServices(options);
  configureBilling(services.billing);
  return launchStore({ services });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the entitlement check', () => {
  it('caches the answer with the time of the check', async () => {
    const { services } = await launchWithBilling((billing) => billing.grantPremium(), {
      now: '2027-01-10T12:00:00Z',
    });

    expect(JSON.parse(services.storage.values.get(ENTITLEMENT_KEY))).toEqual({
      isPremium: true,
      productId: 'app.evenfall.premium.annual',
      expiresAt: '2028-01-10T12:00:00.000Z',
      checkedAt: '2027-01-10T12:00:00.000Z',
    });
  });

  it('launches with the cached value while the store is slow', async () => {
    const { store } = await launchWithBilling((billing) => billing.delayNextCall(5000), {
      isPremium: true,
    });

    expect(store.getState().load.status).toBe('ready');
    expect(getIsPremium(store)).toBe(true);
    expect(getIsChecking(store)).toBe(true);
  });

  it('is in progress in the state that a foreground produces', async () => {
    const { store } = await launchStore();
    expect(getIsChecking(store)).toBe(false);

    store.dispatch(appForegrounded());

    expect(getIsChecking(store)).toBe(true);
  });

  it('ends premium at once on a definite "no subscription"', async () => {
    const { store } = await launchWithBilling((billing) => billing.endSubscription(), {
      isPremium: true,
    });

    expect(getIsPremium(store)).toBe(false);
  });

  it('finishes and keeps the cache when the store fails', async () => {
    const { store } = await launchWithBilling((billing) => billing.failNextCall(), {
      isPremium: true,
    });

    expect(getIsChecking(store)).toBe(false);
    expect(getIsPremium(store)).toBe(true);
  });

  it('times out after 10 seconds', async () => {
    const { store } = await launchWithBilling((billing) => billing.timeOutNextCall());

    await jest.advanceTimersByTimeAsync(9999);
    expect(getIsChecking(store)).toBe(true);

    await jest.advanceTimersByTimeAsync(1);
    expect(getIsChecking(store)).toBe(false);
  });

  it('discards a slow "no subscription" that arrives after a purchase', async () => {
    const { store } = await launchWithBilling((billing) => billing.delayNextCall(5000));

    await store.dispatch(purchasePremium(MONTHLY_ID));
    await jest.advanceTimersByTimeAsync(5000);

    expect(getIsPremium(store)).toBe(true);
    expect(getIsChecking(store)).toBe(false);
  });

  it('waits for the later of two overlapping checks', async () => {
    const { store, services } = await launchWithBilling((billing) => billing.delayNextCall(1000));
    services.billing.grantPremium();
    services.billing.delayNextCall(3000);
    store.dispatch(appForegrounded());

    await jest.advanceTimersByTimeAsync(1000);
    expect(getIsChecking(store)).toBe(true);

    await jest.advanceTimersByTimeAsync(2000);
    expect(getIsPremium(store)).toBe(true);
  });

  it('applies a refund that is made while the app is open', async () => {
    const { store, services } = await launchStore({ isPremium: true });

    services.billing.endSubscription();
    services.billing.emitUpdate();
    await flushPromises();

    expect(getIsPremium(store)).toBe(false);
  });

  it('ignores a corrupt cache', async () => {
    const services = createTestServices();
    services.storage.values.set(ENTITLEMENT_KEY, '{"isPremium":true,');
    services.billing.isOffline = true;

    const { store } = await launchStore({ services });

    expect(store.getState().load.status).toBe('ready');
    expect(getIsPremium(store)).toBe(false);
  });
});

describe('purchasePremium', () => {
  it('keeps premium across an offline relaunch', async () => {
    const { store, services } = await launchStore();
    await store.dispatch(purchasePremium(MONTHLY_ID));
    await flushPromises();
    services.billing.isOffline = true;

    const relaunched = await launchStore({ services });

    expect(getIsPremium(relaunched.store)).toBe(true);
  });

  it('grants premium when the cache cannot be written', async () => {
    const { store, services } = await launchStore();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    expect(await store.dispatch(purchasePremium(MONTHLY_ID))).toBe('purchased');
    expect(getIsPremium(store)).toBe(true);
  });

  it.each(['cancelled', 'pending', 'failed'])('changes nothing when %s', async (status) => {
    const { store, services } = await launchStore();
    const previousState = store.getState();
    services.billing.purchaseStatus = status;

    expect(await store.dispatch(purchasePremium(MONTHLY_ID))).toBe(status);
    expect(store.getState().entitlement).toBe(previousState.entitlement);
  });

  it('reports an unreachable store as a failure', async () => {
    const { store, services } = await launchStore();
    services.billing.failNextCall();

    expect(await store.dispatch(purchasePremium(MONTHLY_ID))).toBe('failed');
  });
});

describe('restorePremium', () => {
  it('keeps premium when the store is unreachable', async () => {
    const { store, services } = await launchStore({ isPremium: true });
    services.billing.isOffline = true;

    expect(await store.dispatch(restorePremium())).toBe('restoreFailed');
    expect(getIsPremium(store)).toBe(true);
  });

  it('ends premium when the store account has no subscription', async () => {
    const { store, services } = await launchStore({ isPremium: true });
    services.billing.endSubscription();

    expect(await store.dispatch(restorePremium())).toBe('nothingToRestore');
    expect(getIsPremium(store)).toBe(false);
  });
});
