import { sumBy } from '../collections';
import type { ProductIndex } from '../products';
import { formatDoseTotals, listBrands, MISSING_AMOUNTS_TEXT, sumDoses } from '../totals';
import { formatPriceText, type VisitDraft } from './draft';
import { getDraftProducts } from './draftToVisit';
import { getRowAmount, getRowPrices } from './prices';

interface DraftTotals {
  priceText: string;
  /** Such as "64 units · Botox"; empty while no row has a product. */
  doseText: string;
}

/** The live totals of the form. Unreadable input counts as nothing. */
export function formatDraftTotals(
  draft: VisitDraft,
  storedProducts: ProductIndex,
  locale: string,
): DraftTotals {
  const products = getDraftProducts(storedProducts, draft.newProducts);
  const doses = draft.rows.flatMap((row) => {
    const product = products.get(row.productId ?? '');
    const amount = row.isAmountUnknown ? null : (getRowAmount(row, locale) ?? 0);
    return product ? { product, amount, unitType: row.unitType } : [];
  });
  const totals = sumDoses(doses);
  const cents = sumBy(getRowPrices(draft, locale), (price) => price ?? 0);
  return {
    priceText: formatPriceText(cents, { currency: draft.currency, locale }),
    doseText: [
      ...formatDoseTotals(totals, locale),
      listBrands(doses).join(', '),
      totals.hasMissingAmount && MISSING_AMOUNTS_TEXT,
    ]
      .filter(Boolean)
      .join(' · '),
  };
}
