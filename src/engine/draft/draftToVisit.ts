import type { CalendarDate } from '@/types/primitives';
import type { Product } from '@/types/product';
import type { Provider, Treatment, ZoneTreatment } from '@/types/records';
import type { ZoneId } from '@/types/zone';

import { indexById } from '../collections';
import { getProduct, type ProductIndex } from '../products';
import { splitAmount, splitEqually } from '../split';
import type { Visit } from '../visits';
import type { VisitDraft } from './draft';
import { getRowAmount, getRowPrices } from './prices';

export interface VisitChange {
  treatment: Treatment;
  zoneTreatments: ZoneTreatment[];
  newProviders: Provider[];
  newProducts: Product[];
}

interface SaveContext {
  visitId: string;
  /** The stored visit, when the draft edits one. */
  original: Visit | undefined;
  products: ProductIndex;
  receiptImageUri: string | null;
  locale: string;
  now: string;
  createId(): string;
}

/** The stored products together with those created in the draft. */
export function getDraftProducts(products: ProductIndex, newProducts: Product[]): ProductIndex {
  return newProducts.length === 0 ? products : indexById([...products.values(), ...newProducts]);
}

/** A reported end survives an edit unless the category changed or the visit moved past it. */
function findKeptEndDate(
  original: Visit | undefined,
  edited: { zoneId: ZoneId; product: Product; date: CalendarDate },
): CalendarDate | null {
  const record = original?.records.find(({ zoneId }) => zoneId === edited.zoneId);
  if (!record?.endedOn || record.product.category !== edited.product.category) return null;
  return record.endedOn >= edited.date ? record.endedOn : null;
}

function buildZoneTreatments(draft: VisitDraft, context: SaveContext): ZoneTreatment[] {
  const { original, locale } = context;
  const products = getDraftProducts(context.products, draft.newProducts);
  const rowPrices = getRowPrices(draft, locale);

  return draft.rows.flatMap((row, rowIndex) => {
    const product = getProduct(products, row.productId ?? '');
    const amount = getRowAmount(row, locale);
    const amounts = amount === null ? [] : splitAmount(amount, row.zoneIds.length);
    const prices = splitEqually(rowPrices[rowIndex] ?? 0, row.zoneIds.length);
    return row.zoneIds.map((zoneId, sideIndex) => ({
      id: original?.records.find((record) => record.zoneId === zoneId)?.id ?? context.createId(),
      treatmentId: context.visitId,
      zoneId,
      productId: product.id,
      amount: amounts[sideIndex] ?? null,
      unitType: row.unitType,
      priceCents: prices[sideIndex] ?? 0,
      currency: draft.currency,
      lotNumber: row.lotNumber.trim() || null,
      endedOn: findKeptEndDate(original, { zoneId, product, date: draft.date }),
    }));
  });
}

/** `draft` must have passed `validateDraft`. */
export function buildVisitChange(draft: VisitDraft, context: SaveContext): VisitChange {
  const { now } = context;
  return {
    treatment: {
      id: context.visitId,
      date: draft.date,
      providerId: draft.providerId,
      notes: draft.notes.trim() || null,
      receiptImageUri: context.receiptImageUri,
      isTouchUp: draft.isTouchUp,
      createdAt: context.original?.createdAt ?? now,
      updatedAt: now,
    },
    zoneTreatments: buildZoneTreatments(draft, context),
    newProviders: draft.newProviders
      .filter(({ id }) => id === draft.providerId)
      .map((provider) => ({ ...provider, clinic: null, notes: null, createdAt: now })),
    newProducts: draft.newProducts.filter(({ id }) =>
      draft.rows.some((row) => row.productId === id),
    ),
  };
}
