import type { LogDocument } from '@/types/document';
import type { CalendarDate } from '@/types/primitives';
import type { Product } from '@/types/product';
import type { Provider, Treatment, ZoneTreatment } from '@/types/records';

import { compareStrings, groupBy, indexById } from './collections';
import { getProduct, type ProductIndex } from './products';
import { compareZoneIds } from './zones';

export const UNSPECIFIED_PROVIDER_NAME = 'Unspecified';

/** A ZoneTreatment joined with its product and with the date of its visit. */
export interface ZoneRecord extends ZoneTreatment {
  product: Product;
  date: CalendarDate;
}

/** A Treatment joined with its provider and its zone records, in catalogue order. */
export interface Visit extends Treatment {
  provider: Provider | null;
  records: ZoneRecord[];
}

function compareNewestFirst(first: Treatment, second: Treatment): number {
  return (
    compareStrings(second.date, first.date) || compareStrings(second.createdAt, first.createdAt)
  );
}

/** Returns visits newest first: by date, then by `createdAt`. */
export function buildVisits(
  records: Pick<LogDocument, 'treatments' | 'zoneTreatments' | 'providers'>,
  products: ProductIndex,
): Visit[] {
  const providersById = indexById(records.providers);
  const rowsByTreatmentId = groupBy(records.zoneTreatments, (row) => row.treatmentId);
  // Reversing first makes the stable sort put the later of two equal timestamps first.
  const treatments = [...records.treatments].reverse().sort(compareNewestFirst);
  return treatments.map((treatment) => ({
    ...treatment,
    provider: (treatment.providerId && providersById.get(treatment.providerId)) || null,
    records: (rowsByTreatmentId.get(treatment.id) ?? [])
      .map((row) => ({
        ...row,
        product: getProduct(products, row.productId),
        date: treatment.date,
      }))
      .sort((first, second) => compareZoneIds(first.zoneId, second.zoneId)),
  }));
}

export function getProviderName(visit: Visit): string {
  return visit.provider?.name ?? UNSPECIFIED_PROVIDER_NAME;
}
