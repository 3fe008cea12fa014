import { addCalendarDays } from '@/engine/calendarDate';
import { buildTimeline } from '@/engine/countdowns';
import { createEmptyDocument } from '@/engine/document';
import { buildProductIndex } from '@/engine/products';
import { buildVisits } from '@/engine/visits';
import { buildZoneStatuses } from '@/engine/zoneStatus';

export const TODAY = '2027-01-10';

const CREATED_AT = '2026-01-01T00:00:00.000Z';
const BUILT_IN_PRODUCTS = buildProductIndex([]);

let idCount = 0;

function createId(kind) {
  idCount += 1;
  return `${kind}-${idCount}`;
}

/**
 * A Treatment with its ZoneTreatments in `zones`. Give the date as `date` or `daysAgo`. A zone is
 * a zone id or partial ZoneTreatment, and defaults to 20 units of Botox for $240.
 */
export function buildTreatment({ daysAgo = 0, zones = ['forehead'], ...fields } = {}) {
  const id = fields.id ?? createId('treatment');
  return {
    id,
    date: addCalendarDays(TODAY, -daysAgo),
    providerId: null,
    notes: null,
    receiptImageUri: null,
    isTouchUp: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
    zones: zones.map((zone) => ({
      id: createId('zoneTreatment'),
      treatmentId: id,
      zoneId: 'forehead',
      productId: 'botox',
      amount: 20,
      unitType: BUILT_IN_PRODUCTS.get(zone.productId)?.unitType ?? 'units',
      priceCents: 24000,
      currency: 'USD',
      lotNumber: null,
      endedOn: null,
      ...(typeof zone === 'string' ? { zoneId: zone } : zone),
    })),
  };
}

/** `count` forehead visits, 30 days apart, the newest 10 days ago. */
export function buildTreatments({ count }) {
  return Array.from({ length: count }, (_, index) => buildTreatment({ daysAgo: 10 + index * 30 }));
}

export function buildProvider(fields = {}) {
  return {
    id: createId('provider'),
    name: 'Larkspur Clinic',
    clinic: null,
    notes: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildPhoto(fields) {
  const id = fields.id ?? createId('photo');
  return {
    id,
    zoneId: null,
    kind: 'before',
    takenAt: CREATED_AT,
    fileUri: `images/${id}.jpg`,
    ...fields,
  };
}

/** An onboarded user's document. `treatments` come from `buildTreatment`. */
export function buildDocument({ treatments = [], settings = {}, ...tables } = {}) {
  const emptyDocument = createEmptyDocument('USD');
  return {
    ...emptyDocument,
    settings: { ...emptyDocument.settings, disclaimerAcceptedAt: CREATED_AT, ...settings },
    treatments: treatments.map(({ zones, ...treatment }) => treatment),
    zoneTreatments: treatments.flatMap((treatment) => treatment.zones),
    ...tables,
  };
}

/** Runs the engine over `buildDocument(fields)`, as the selectors do. */
export function deriveLog({ today = TODAY, ...fields } = {}) {
  const document = buildDocument(fields);
  const overrides = document.durationOverrides;
  const visits = buildVisits(document, buildProductIndex(document.customProducts));
  const timeline = buildTimeline(visits, overrides);
  const statuses = buildZoneStatuses(timeline.latestCountdowns, overrides, today);
  return { document, visits, timeline, statuses };
}
