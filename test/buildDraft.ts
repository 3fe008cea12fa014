import { createDraft, createRow } from '@/engine/draft/draft';

import { TODAY } from './builders';

/** A valid draft. Each row defaults to 20 units of Botox in the forehead for $240. */
export function buildDraft({ rows = [{}], ...fields } = {}) {
  const rowDefaults = {
    zoneIds: ['forehead'],
    productId: 'botox',
    amountText: '20',
    priceText: '240',
  };
  return {
    ...createDraft({ date: TODAY, providerId: null, currency: 'USD' }),
    rows: rows.map((row) => createRow({ ...rowDefaults, ...row })),
    ...fields,
  };
}
