import { buildReport } from '@/engine/export/report';

import { deriveLog, TODAY } from './builders';

/** The report of `deriveLog(fields)`, as `selectReport` builds it. */
export function deriveReport({ includesSpend = true, today = TODAY, ...fields } = {}) {
  const { visits, statuses, timeline } = deriveLog({ today, ...fields });
  return buildReport({
    visits,
    statuses,
    touchUpVisitIds: timeline.touchUpVisitIds,
    today,
    locale: 'en-US',
    defaultCurrency: 'USD',
    includesSpend,
  });
}
