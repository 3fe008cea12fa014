import { useEffect, useState } from 'react';

import type { Offer } from '@/services/billing';
import { loadOffers } from '@/state/billingThunks';
import { useAppDispatch } from '@/state/hooks';

interface OffersQuery {
  isLoading: boolean;
  /** Empty while loading and when the store is unreachable. */
  offers: Offer[];
  reloadOffers(): void;
}

export function useOffers(): OffersQuery {
  const dispatch = useAppDispatch();
  const [offers, setOffers] = useState<Offer[] | null>(null);
  const isLoading = offers === null;

  useEffect(() => {
    if (isLoading) dispatch(loadOffers()).then((loadedOffers) => setOffers(loadedOffers ?? []));
  }, [dispatch, isLoading]);

  return { isLoading, offers: offers ?? [], reloadOffers: () => setOffers(null) };
}
