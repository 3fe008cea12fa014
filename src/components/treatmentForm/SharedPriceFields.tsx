import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Column } from '@/components/ui/Stacks';
import { groupBy } from '@/engine/collections';
import { getRateKey, type DraftRow, type PriceMode } from '@/engine/draft/draft';
import { UNIT_LABELS } from '@/engine/totals';

import { useDraftForm } from './DraftForm';
import { PriceField } from './PriceField';
import { useDraftProduct } from './useDraftProducts';

type RatedProduct = Pick<DraftRow, 'productId' | 'unitType'>;

function listRatedProducts(rows: DraftRow[]): RatedProduct[] {
  const ratedRows = rows.filter((row) => row.productId !== null && !row.isAmountUnknown);
  return [...groupBy(ratedRows, getRateKey).values()].map(([{ productId, unitType }]) => ({
    productId,
    unitType,
  }));
}

function RateField(rated: RatedProduct): ReactElement {
  const product = useDraftProduct(rated.productId);
  return (
    <PriceField
      name={`rateTexts.${getRateKey(rated)}`}
      label={`${product?.brandName} price per ${UNIT_LABELS[rated.unitType].singular}`}
    />
  );
}

/** The price fields that apply to several rows: one total, or one rate per product. */
export function SharedPriceFields({ priceMode }: { priceMode: PriceMode }): ReactNode {
  const { control } = useDraftForm();
  const ratedProducts = useWatch({ control, name: 'rows', compute: listRatedProducts });
  const scannedTotal = useWatch({ control, name: 'scanned.totalText' });

  if (priceMode === 'total') {
    return <PriceField name="totalText" label="Total price" scannedText={scannedTotal} />;
  }
  if (priceMode === 'perZone' || ratedProducts.length === 0) return null;
  return (
    <Column gap="sm">
      {ratedProducts.map((rated) => (
        <RateField key={getRateKey(rated)} {...rated} />
      ))}
    </Column>
  );
}
