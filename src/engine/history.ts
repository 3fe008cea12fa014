import type { ZoneId } from '@/types/zone';

import { getYear } from './calendarDate';
import { groupBy } from './collections';
import { UNSPECIFIED_PROVIDER_ID } from './providerOptions';
import type { Visit } from './visits';
import { getAreaZoneIds } from './zones';

/** A null criterion matches every visit. */
export interface HistoryFilter {
  providerId: string | null;
  productId: string | null;
  /** Matches either side of a pair. */
  zoneId: ZoneId | null;
}

export interface HistoryYear {
  year: number;
  visits: Visit[];
}

export const EMPTY_HISTORY_FILTER: HistoryFilter = {
  providerId: null,
  productId: null,
  zoneId: null,
};

/** A product and a zone must match in the same record. */
export function filterVisits(visits: readonly Visit[], filter: HistoryFilter): Visit[] {
  const { providerId, productId, zoneId } = filter;
  const zoneIds = zoneId && getAreaZoneIds(zoneId);
  return visits.filter(
    (visit) =>
      (providerId === null || providerId === (visit.providerId ?? UNSPECIFIED_PROVIDER_ID)) &&
      visit.records.some(
        (record) =>
          (productId === null || record.productId === productId) &&
          (zoneIds === null || zoneIds.includes(record.zoneId)),
      ),
  );
}

export function groupVisitsByYear(visits: readonly Visit[]): HistoryYear[] {
  return [...groupBy(visits, (visit) => getYear(visit.date))].map(([year, yearVisits]) => ({
    year,
    visits: yearVisits,
  }));
}
