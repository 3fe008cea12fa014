import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Linking } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useColors } from '@/constants/theme';
import { useAppSelector } from '@/state/hooks';
import { selectAccess } from '@/state/selectors';

import { OutcomeBanner } from './OutcomeBanner';
import { PLATFORM_STORE } from './platformStore';
import { useBillingRequest } from './useBillingRequest';

/** Manage is offered on the free plan too: a paused or unpaid subscription is fixed there. */
export function StoreActions(): ReactElement {
  const colors = useColors();
  const { isPremium } = useAppSelector(selectAccess);
  const request = useBillingRequest();
  // A purchase on the Paywall can follow "nothing to restore" while this screen stays mounted.
  const isOutcomeStale = isPremium && request.restoreOutcome === 'nothingToRestore';
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  function openManagePage(): void {
    setHasOpenFailed(false);
    Linking.openURL(PLATFORM_STORE.manageUrl).catch(() => setHasOpenFailed(true));
  }

  return (
    <>
      {request.restoreOutcome && !isOutcomeStale && (
        <OutcomeBanner outcome={request.restoreOutcome} />
      )}
      <RowGroup>
        <ListRow
          icon="refresh-outline"
          title="Restore purchases"
          accessory={
            request.activeKind && <ActivityIndicator aria-label="Restoring" color={colors.accent} />
          }
          onPress={request.startRestore}
        />
        <ListRow
          icon="card-outline"
          title="Manage subscription"
          subtitle={`Change or cancel in ${PLATFORM_STORE.name}`}
          onPress={openManagePage}
        />
      </RowGroup>
      {hasOpenFailed && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={`Couldn’t open ${PLATFORM_STORE.name}. Open it yourself, tap your profile, then Subscriptions.`}
        />
      )}
    </>
  );
}
