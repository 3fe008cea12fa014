import { useWatch } from 'react-hook-form';

import { getDraftProducts } from '@/engine/draft/draftToVisit';
import type { ProductIndex } from '@/engine/products';
import { useAppSelector } from '@/state/hooks';
import { selectProducts } from '@/state/selectors';
import type { Product } from '@/types/product';

import { useDraftForm } from './DraftForm';

export function useDraftProducts(): ProductIndex {
  const { control } = useDraftForm();
  const newProducts = useWatch({ control, name: 'newProducts' });
  return getDraftProducts(useAppSelector(selectProducts), newProducts);
}

export function useDraftProduct(productId: string | null): Product | undefined {
  return useDraftProducts().get(productId ?? '');
}
