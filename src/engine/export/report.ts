import { DISCLAIMER } from '@/constants/disclaimer';
import type { CalendarDate } from '@/types/primitives';
import type { FaceView, TreatedZoneState, ZoneId } from '@/types/zone';

import { getYear } from '../calendarDate';
import { getUniqueValues, groupBy } from '../collections';
import { formatDose, formatProductNames } from '../doseText';
import { formatCount, formatDate, formatMoney } from '../format';
import { buildYearPeriod } from '../insights/period';
import { formatEachSide, joinSides } from '../sides';
import { formatPriceTotal } from '../totals';
import type { Visit, ZoneRecord } from '../visits';
import { formatZoneList, groupPairs } from '../zones';
import {
  groupCountdownsForList,
  listGroupRecords,
  type Countdown,
  type CountdownGroup,
  type ZoneStatus,
} from '../zoneStatus';

const RECENT_VISIT_COUNT = 5;

export const REPORT_TITLE = 'Treatment summary';
export const REPORT_SIDES_NOTE = 'Left and right are my own. The front view is a mirror image.';
export const REPORT_VIEWS: { view: FaceView; caption: string }[] = [
  { view: 'left', caption: 'Left side' },
  { view: 'front', caption: 'Front' },
  { view: 'right', caption: 'Right side' },
];

export interface ReportZone {
  key: string;
  label: string;
  /** True when the row covers the left and the right side, which were treated alike. */
  isPair: boolean;
  /** A running countdown of another category, under the zone's most recent treatment. */
  isAlsoActive: boolean;
  state: TreatedZoneState;
  product: string;
  dose: string;
  lot: string | null;
  treatedOn: string;
  touchedUpOn: string | null;
  wearOffDate: string;
  /** True when the user reported the wear-off; otherwise the date is an estimate. */
  isWearOffReported: boolean;
}

export interface ReportVisit {
  id: string;
  date: string;
  provider: string | null;
  isTouchUp: boolean;
  products: { id: string; name: string; doses: string[] }[];
  price: string | null;
}

/** Everything that the PDF and its preview show, as unescaped text. */
export interface Report {
  date: string;
  zoneStates: ReadonlyMap<ZoneId, TreatedZoneState>;
  zones: ReportZone[];
  visits: ReportVisit[];
  spend: { title: string; visitCount: string; total: string } | null;
  disclaimer: string;
}

interface ReportInput {
  /** Newest first. */
  visits: readonly Visit[];
  statuses: readonly ZoneStatus[];
  touchUpVisitIds: ReadonlySet<string>;
  today: CalendarDate;
  locale: string;
  /** The currency of the zero that a year without visits shows. */
  defaultCurrency: string;
  /** When false, the report holds no price at all. */
  includesSpend: boolean;
}

/** A pair's dose is given per side, so that an injector cannot read a total as one side's dose. */
function formatSideDoses(records: readonly ZoneRecord[], locale: string): string {
  const hasAmount = records.some((record) => record.amount !== null);
  const sides = formatEachSide(records, (sideRecords) => formatDose(sideRecords, locale));
  return sides && hasAmount ? joinSides(sides) : formatDose(records, locale);
}

function formatLots(records: readonly ZoneRecord[]): string | null {
  return getUniqueValues(records.flatMap((record) => record.lotNumber ?? [])).join(', ') || null;
}

/** The order of Home's list; the sides of a pair share a row only when dose and lot also match. */
function groupIntoRows(countdowns: readonly Countdown[], locale: string): CountdownGroup[] {
  return groupCountdownsForList(countdowns).flatMap((group) =>
    groupPairs(group, ({ records }) => `${formatDose(records, locale)} ${formatLots(records)}`),
  );
}

function buildZone(group: CountdownGroup, isAlsoActive: boolean, locale: string): ReportZone {
  const [{ zoneId, category, state, wearOffDate, endedOn, records: sideRecords }] = group;
  const [firstRecord, ...touchUps] = sideRecords;
  const records = listGroupRecords(group);
  return {
    key: `${zoneId} ${category}`,
    label: formatZoneList(group.map((countdown) => countdown.zoneId)),
    isPair: group.length > 1,
    isAlsoActive,
    state,
    product: formatProductNames(records),
    dose: formatSideDoses(records, locale),
    lot: formatLots(records),
    treatedOn: formatDate(firstRecord.date, locale),
    touchedUpOn: touchUps.map((record) => formatDate(record.date, locale)).join('; ') || null,
    wearOffDate: formatDate(wearOffDate, locale),
    isWearOffReported: endedOn !== null,
  };
}

function buildZones({ statuses, locale }: ReportInput): ReportZone[] {
  return groupIntoRows(statuses, locale).flatMap((group) => {
    const alsoActive = statuses
      .filter((status) => group.includes(status))
      .flatMap((status) => status.alsoActive);
    return [
      buildZone(group, false, locale),
      ...groupIntoRows(alsoActive, locale).map((other) => buildZone(other, true, locale)),
    ];
  });
}

/** ["Forehead: 20 units", "Crow’s feet: 12 units each side"]; unequal sides are listed apart. */
function listZoneDoses(records: readonly ZoneRecord[], locale: string): string[] {
  return groupPairs(records, (record) => formatDose([record], locale)).map((pair) => {
    const label = formatZoneList(pair.map((record) => record.zoneId));
    return `${label}: ${formatSideDoses(pair, locale)}`;
  });
}

function buildVisit(visit: Visit, input: ReportInput): ReportVisit {
  const { provider, records } = visit;
  return {
    id: visit.id,
    date: formatDate(visit.date, input.locale),
    provider: provider && [provider.name, provider.clinic].filter(Boolean).join(', '),
    isTouchUp: input.touchUpVisitIds.has(visit.id),
    products: [...groupBy(records, (record) => record.productId)].map(([id, group]) => ({
      id,
      name: formatProductNames(group),
      doses: listZoneDoses(group, input.locale),
    })),
    price: input.includesSpend ? formatPriceTotal(records, input.locale) : null,
  };
}

function buildSpend({ visits, today, locale, defaultCurrency }: ReportInput): Report['spend'] {
  const year = getYear(today);
  const yearVisits = buildYearPeriod(visits, year).visits;
  const records = yearVisits.flatMap((visit) => visit.records);
  const hasVisits = yearVisits.length > 0;
  return {
    title: `Spent in ${year}`,
    visitCount: hasVisits ? formatCount(yearVisits.length, 'visit') : 'No visits yet this year',
    total: hasVisits
      ? formatPriceTotal(records, locale)
      : formatMoney({ cents: 0, currency: defaultCurrency }, locale),
  };
}

export function buildReport(input: ReportInput): Report {
  return {
    date: formatDate(input.today, input.locale, 'long'),
    zoneStates: new Map(input.statuses.map((status) => [status.zoneId, status.state])),
    zones: buildZones(input),
    visits: input.visits.slice(0, RECENT_VISIT_COUNT).map((visit) => buildVisit(visit, input)),
    spend: input.includesSpend ? buildSpend(input) : null,
    disclaimer: DISCLAIMER,
  };
}
