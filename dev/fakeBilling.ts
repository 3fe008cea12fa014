import { addDays } from 'date-fns/addDays';

import { ANNUAL_PLAN, ANNUAL_TRIAL_DAYS, MONTHLY_PLAN } from '@/data/subscriptions';
import {
  NO_SUBSCRIPTION,
  type Billing,
  type PurchaseResult,
  type StoreEntitlement,
} from '@/services/billing';
import type { System } from '@/services/system';

const MONTH_DAYS = 30;
const YEAR_DAYS = 365;
/** Longer than the app's own timeout. */
const TIMEOUT_MS = 30_000;

interface CallFault {
  kind: 'fail' | 'delay' | 'timeout';
  delayMs: number;
}

export interface FakeBilling extends Billing {
  /** What `getEntitlement` resolves to. */
  entitlement: StoreEntitlement;
  /** While true, every call rejects. */
  isOffline: boolean;
  isTrialEligible: boolean;
  /** The result of every purchase. */
  purchaseStatus: PurchaseResult['status'];
  /** Applies to one call and is then cleared. */
  nextFault: CallFault | null;
  failNextCall(): void;
  /** The response is computed when the call is made and delivered `delayMs` later. */
  delayNextCall(delayMs: number): void;
  timeOutNextCall(): void;
  /** Grants an annual subscription that starts now. */
  grantPremium(): void;
  grantTrial(): void;
  /** Sets a subscription whose `expiresAt` is `dayCount` days in the past. */
  setExpiryInPast(dayCount: number): void;
  endSubscription(): void;
  /** Tells the running app that `entitlement` was changed outside it. */
  emitUpdate(): void;
}

export function createFakeBilling(clock: Pick<System, 'getNow'>): FakeBilling {
  let updateListener: (() => void) | undefined;

  function setSubscription(productId: string, remainingDays: number): void {
    const expiresAt = addDays(clock.getNow(), remainingDays).toISOString();
    fake.entitlement = { isPremium: true, productId, expiresAt };
  }

  function completePurchase(productId: string): PurchaseResult {
    if (fake.purchaseStatus !== 'purchased') return { status: fake.purchaseStatus };
    if (productId === MONTHLY_PLAN.productId) setSubscription(productId, MONTH_DAYS);
    else if (fake.isTrialEligible) fake.grantTrial();
    else fake.grantPremium();
    return { status: 'purchased', entitlement: fake.entitlement };
  }

  async function simulateCall<Result>(computeResponse: () => Result): Promise<Result> {
    const { kind, delayMs = 0 } = fake.nextFault ?? {};
    fake.nextFault = null;
    const isRejected = fake.isOffline || kind === 'fail' || kind === 'timeout';
    const result = isRejected ? null : { response: computeResponse() };
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (!result) throw new Error(`fake store is unreachable; isOffline is ${fake.isOffline}`);
    return result.response;
  }

  const fake: FakeBilling = {
    entitlement: NO_SUBSCRIPTION,
    isOffline: false,
    isTrialEligible: true,
    purchaseStatus: 'purchased',
    nextFault: null,
    failNextCall() {
      fake.nextFault = { kind: 'fail', delayMs: 0 };
    },
    delayNextCall(delayMs) {
      fake.nextFault = { kind: 'delay', delayMs };
    },
    timeOutNextCall() {
      fake.nextFault = { kind: 'timeout', delayMs: TIMEOUT_MS };
    },
    grantPremium: () => setSubscription(ANNUAL_PLAN.productId, YEAR_DAYS),
    grantTrial() {
      setSubscription(ANNUAL_PLAN.productId, ANNUAL_TRIAL_DAYS);
      fake.isTrialEligible = false;
    },
    setExpiryInPast: (dayCount) => setSubscription(ANNUAL_PLAN.productId, -dayCount),
    endSubscription() {
      fake.entitlement = NO_SUBSCRIPTION;
    },
    emitUpdate: () => updateListener?.(),

    getOffers: () =>
      simulateCall(() => [
        {
          ...ANNUAL_PLAN,
          localizedPrice: '$29.99',
          trialDays: fake.isTrialEligible ? ANNUAL_TRIAL_DAYS : 0,
        },
        { ...MONTHLY_PLAN, localizedPrice: '$4.99', trialDays: 0 },
      ]),
    purchase: (productId) => simulateCall(() => completePurchase(productId)),
    restore: () => simulateCall(() => (fake.entitlement.isPremium ? fake.entitlement : null)),
    getEntitlement: () => simulateCall(() => fake.entitlement),
    setUpdateListener(listener) {
      updateListener = listener;
    },
  };
  return fake;
}
