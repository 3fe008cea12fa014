import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BenefitList } from '@/components/premium/BenefitList';
import { LegalLinks } from '@/components/premium/LegalLinks';
import { OfferPanel } from '@/components/premium/OfferPanel';
import { OutcomeBanner } from '@/components/premium/OutcomeBanner';
import { PaywallHeader } from '@/components/premium/PaywallHeader';
import { PaywallHero } from '@/components/premium/PaywallHero';
import { useBillingRequest } from '@/components/premium/useBillingRequest';
import { navigateBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stacks';
import { SPACING } from '@/constants/layout';
import { isInAppPath } from '@/engine/inAppPath';
import { useAppSelector } from '@/state/hooks';
import { selectAccess } from '@/state/selectors';

export default function PaywallScreen(): ReactElement {
  const { next } = useLocalSearchParams();
  const { isPremium } = useAppSelector(selectAccess);
  const request = useBillingRequest();

  // Premium can also start without a tap here: a pending purchase completes, or a check answers.
  useFocusEffect(
    useCallback(() => {
      if (!isPremium) return;
      if (isInAppPath(next)) router.replace(next);
      else navigateBack();
    }, [isPremium, next]),
  );

  return (
    <Screen hasHero header={<PaywallHeader request={request} />}>
      <PaywallHero />
      <Column justify="center" style={styles.benefits}>
        <BenefitList />
      </Column>
      {request.purchaseOutcome && <OutcomeBanner outcome={request.purchaseOutcome} />}
      <Column style={styles.purchase}>
        <OfferPanel request={request} />
        <LegalLinks />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  benefits: { flexGrow: 1, paddingVertical: SPACING.xs },
  // The links' touch targets already extend below their text.
  purchase: { marginBottom: -SPACING.gutter },
});
