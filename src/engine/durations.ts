import type { Product, ProductCategory } from '@/types/product';
import type { DurationOverride } from '@/types/records';
import type { ZoneId } from '@/types/zone';

const LIP_FILLER_DURATION_DAYS = 180;

export function findOverride(
  overrides: readonly DurationOverride[],
  zoneId: ZoneId,
  category: ProductCategory,
): DurationOverride | undefined {
  return overrides.find((override) => override.zoneId === zoneId && override.category === category);
}

/** The duration that applies in `zoneId` when the user has set no override. */
export function getDefaultDurationDays(
  zoneId: ZoneId,
  product: Pick<Product, 'category' | 'defaultDurationDays'>,
): number {
  const isLipFiller = zoneId === 'lips' && product.category === 'filler';
  return isLipFiller ? LIP_FILLER_DURATION_DAYS : product.defaultDurationDays;
}

export function getDurationDays(
  zoneId: ZoneId,
  product: Product,
  overrides: readonly DurationOverride[],
): number {
  return (
    findOverride(overrides, zoneId, product.category)?.days ??
    getDefaultDurationDays(zoneId, product)
  );
}
