import { useRef, useState } from 'react';

import { playSuccessHaptic } from '@/components/ui/haptics';
import {
  purchasePremium,
  restorePremium,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '@/state/billingThunks';
import { useAppDispatch } from '@/state/hooks';
import type { AppThunk } from '@/state/store';

export type BillingOutcome = PurchaseOutcome | RestoreOutcome;

type RequestKind = 'purchase' | 'restore';

export interface BillingRequest {
  /** The request that is waiting for the store. */
  activeKind: RequestKind | null;
  /** The result of the last request, if that was a purchase. */
  purchaseOutcome: BillingOutcome | null;
  /** The result of the last request, if that was a restore. */
  restoreOutcome: BillingOutcome | null;
  startPurchase(productId: string): void;
  startRestore(): void;
}

/** Runs one purchase or restore at a time. */
export function useBillingRequest(): BillingRequest {
  const dispatch = useAppDispatch();
  // State alone would let a second tap through before the next render.
  const isActive = useRef(false);
  const [lastKind, setLastKind] = useState<RequestKind | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  async function runRequest(
    kind: RequestKind,
    thunk: AppThunk<Promise<BillingOutcome>>,
  ): Promise<void> {
    if (isActive.current) return;
    isActive.current = true;
    setLastKind(kind);
    setOutcome(null);
    const result = await dispatch(thunk);
    if (result === 'purchased' || result === 'restored') playSuccessHaptic();
    isActive.current = false;
    setOutcome(result);
  }

  return {
    activeKind: outcome === null ? lastKind : null,
    purchaseOutcome: lastKind === 'purchase' ? outcome : null,
    restoreOutcome: lastKind === 'restore' ? outcome : null,
    startPurchase: (productId) => runRequest('purchase', purchasePremium(productId)),
    startRestore: () => runRequest('restore', restorePremium()),
  };
}
