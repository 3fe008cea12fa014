import { createCustomProduct } from '@/engine/products';
import type { LogDocument } from '@/types/document';

const LONG_PROVIDER_NAME =
  'The Northern Riverside Institute of Aesthetic Dermatology and Laser Medicine';
const LONG_PRODUCT_NAME = 'Compounded Botulinum Formulation Extra Long Lasting';
const LONG_LOT_NUMBER = 'LOT-0123456789-ABCDEFGHIJ-0123456789-XYZ';

/** Gives `document` long names, large prices and a second currency, to stress layouts. */
export function applyLayoutStress(document: LogDocument): LogDocument {
  const customProduct = createCustomProduct({
    id: 'custom-product',
    brandName: LONG_PRODUCT_NAME,
    category: 'neurotoxin',
    syringeSizeMl: null,
  });
  const replacedProductIds: Record<string, string> = {
    botox: customProduct.id,
    juvedermVoluma: 'juvedermVoliftRetouch',
  };
  return {
    ...document,
    customProducts: [customProduct],
    providers: document.providers.map((provider, index) =>
      index === 0 ? { ...provider, name: LONG_PROVIDER_NAME } : provider,
    ),
    zoneTreatments: document.zoneTreatments.map((row) => {
      const isAbroad = row.productId === 'dysport';
      return {
        ...row,
        productId: replacedProductIds[row.productId] ?? row.productId,
        lotNumber: LONG_LOT_NUMBER,
        currency: isAbroad ? 'KRW' : row.currency,
        priceCents: isAbroad ? row.priceCents * 50 : row.priceCents * 10 + 55,
      };
    }),
  };
}
