import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { getSubscriptionStatus, OFFLINE_GRACE_DAYS } from '@/engine/access';
import { useAppSelector } from '@/state/hooks';

import { PLATFORM_STORE } from './platformStore';

const MESSAGES = {
  grace: `Premium stays on for up to ${OFFLINE_GRACE_DAYS} days. Open Evenfall while you’re online, so that it can check with ${PLATFORM_STORE.name}.`,
  unconfirmed: `Premium is paused until Evenfall can check with ${PLATFORM_STORE.name}. Go online, then tap Restore purchases.`,
};

/** Explains an expired entitlement once the check has failed to renew it. */
export function RenewalBanner(): ReactNode {
  const isChecking = useAppSelector((state) => state.entitlement.isChecking);
  const status = useAppSelector((state) =>
    getSubscriptionStatus(state.entitlement.cached, state.clock.now),
  );
  if (isChecking || status === 'free' || status === 'active') return null;
  return (
    <Banner
      tone="fading"
      icon="cloud-offline-outline"
      title="Couldn’t confirm your renewal"
      message={MESSAGES[status]}
    />
  );
}
