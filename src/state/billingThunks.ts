import {
  NO_SUBSCRIPTION,
  type Offer,
  type PurchaseResult,
  type StoreEntitlement,
} from '@/services/billing';

import { entitlementChanged } from './entitlementSlice';
import { ENTITLEMENT_KEY } from './storageKeys';
import type { AppThunk } from './store';

const STORE_TIMEOUT_MS = 10_000;

export type PurchaseOutcome = PurchaseResult['status'];
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'restoreFailed';

/** Resolves to null when `request` rejects or takes longer than `STORE_TIMEOUT_MS`. */
export function waitForStore<Answer>(request: Promise<Answer>): Promise<Answer | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), STORE_TIMEOUT_MS);
    request.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}

/** Applies `answer` at once. A failed cache write is ignored, because the next check repeats it. */
export function recordEntitlement(answer: StoreEntitlement): AppThunk {
  return (dispatch, _getState, { services: { storage, system }, enqueueWrite }) => {
    const entitlement = { ...answer, checkedAt: system.getNow().toISOString() };
    dispatch(entitlementChanged(entitlement));
    enqueueWrite(() => storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement))).catch(
      () => undefined,
    );
  };
}

/** Resolves to null when the store is unreachable. */
export function loadOffers(): AppThunk<Promise<Offer[] | null>> {
  return (_dispatch, _getState, { services }) => waitForStore(services.billing.getOffers());
}

/** Has no timeout, because the store's payment sheet waits for the user. */
export function purchasePremium(productId: string): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.billing.purchase(productId).catch(() => null);
    if (result?.status === 'purchased') dispatch(recordEntitlement(result.entitlement));
    return result?.status ?? 'failed';
  };
}

/** Has no timeout, because the store may ask the user to sign in. */
export function restorePremium(): AppThunk<Promise<RestoreOutcome>> {
  return (dispatch, _getState, { services }) =>
    services.billing.restore().then(
      (entitlement) => {
        dispatch(recordEntitlement(entitlement ?? NO_SUBSCRIPTION));
        return entitlement ? 'restored' : 'nothingToRestore';
      },
      () => 'restoreFailed',
    );
}
