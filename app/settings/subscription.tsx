import type { ReactElement } from 'react';

import { FreePlanStatus } from '@/components/premium/FreePlanStatus';
import { LegalLinks } from '@/components/premium/LegalLinks';
import { PremiumStatus } from '@/components/premium/PremiumStatus';
import { RenewalBanner } from '@/components/premium/RenewalBanner';
import { StoreActions } from '@/components/premium/StoreActions';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAppSelector } from '@/state/hooks';
import { selectAccess } from '@/state/selectors';

export default function SubscriptionScreen(): ReactElement {
  const { isPremium } = useAppSelector(selectAccess);
  const entitlement = useAppSelector((state) => state.entitlement.cached);

  return (
    <Screen header={<StackHeader title="Subscription" />}>
      <RenewalBanner />
      {isPremium && entitlement ? <PremiumStatus entitlement={entitlement} /> : <FreePlanStatus />}
      <StoreActions />
      <LegalLinks />
    </Screen>
  );
}
