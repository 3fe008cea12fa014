import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';

import { describePrice } from './offerText';
import { PlanCard, PlanCardSkeleton } from './PlanCard';
import { PLATFORM_STORE } from './platformStore';
import type { BillingRequest } from './useBillingRequest';
import { useOffers } from './useOffers';

function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" tone="subtle" align="center">
      {text}
    </Text>
  );
}

function LoadingOffers(): ReactElement {
  return (
    <Column gap="md">
      <Column gap="sm">
        <PlanCardSkeleton />
        <PlanCardSkeleton />
      </Column>
      <Button variant="secondary" label="Loading prices" isBusy onPress={() => {}} />
      <Footnote text={`Prices come from ${PLATFORM_STORE.name},\nin your own currency.`} />
    </Column>
  );
}

function UnavailableOffers({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <Column gap="md">
      <Card>
        <Column gap="xs" align="center">
          <Icon name="cloud-offline-outline" size={24} />
          <Text role="alert" variant="bodyStrong" align="center">
            Couldn’t load the prices
          </Text>
          <Footnote
            text={`Check that you’re online and signed in to ${PLATFORM_STORE.name}. Your log works without a connection.`}
          />
        </Column>
      </Card>
      <Button label="Try again" onPress={onRetry} />
    </Column>
  );
}

/** The plans, the Buy button and the renewal terms of the selected plan. */
export function OfferPanel({ request }: { request: BillingRequest }): ReactElement {
  const { isLoading, offers, reloadOffers } = useOffers();
  const [selectedProductId, setSelectedProductId] = useState<string>();
  const selectedOffer = offers.find((offer) => offer.productId === selectedProductId) ?? offers[0];

  if (isLoading) return <LoadingOffers />;
  if (!selectedOffer) return <UnavailableOffers onRetry={reloadOffers} />;
  return (
    <Column gap="md">
      <Column role="radiogroup" aria-label="Plan" gap="sm">
        {offers.map((offer) => (
          <PlanCard
            key={offer.productId}
            offer={offer}
            isSelected={offer === selectedOffer}
            disabled={request.activeKind !== null && offer !== selectedOffer}
            onSelect={() => setSelectedProductId(offer.productId)}
          />
        ))}
      </Column>
      <Button
        label={selectedOffer.trialDays > 0 ? 'Start free trial' : 'Subscribe'}
        isBusy={request.activeKind === 'purchase'}
        disabled={request.activeKind === 'restore'}
        onPress={() => request.startPurchase(selectedOffer.productId)}
      />
      <Footnote text={`${describePrice(selectedOffer)}.\nRenews automatically until you cancel.`} />
    </Column>
  );
}
