import { addCalendarDays } from '@/engine/calendarDate';
import { createEmptyDocument } from '@/engine/document';
import { buildProductIndex, getProduct } from '@/engine/products';
import type { LogDocument } from '@/types/document';
import type { CalendarDate } from '@/types/primitives';
import type { ZoneId } from '@/types/zone';

/** The amount and the price, in major units, apply to each zone. */
type SampleRow = [zoneIds: ZoneId[], productId: string, amount: number, price: number];

const PROVIDER_NAMES = ['Larkspur Clinic', 'Halcyon Skin Bar'];
const CROWS_FEET: ZoneId[] = ['crowsFeetL', 'crowsFeetR'];

/** The newest visits, each with its age in days. */
const RECENT_VISITS: [ageDays: number, rows: SampleRow[]][] = [
  [28, [[CROWS_FEET, 'dysport', 30, 144]]],
  [70, [[['forehead', 'glabella'], 'botox', 20, 240]]],
  [96, [[['masseterL', 'masseterR'], 'botox', 25, 450]]],
  [153, [[['cheekL', 'cheekR'], 'juvedermVoluma', 1, 725]]],
];

/** Older visits cycle through these. */
const OLDER_VISITS: SampleRow[][] = [
  [
    [['forehead', 'glabella'], 'botox', 20, 240],
    [CROWS_FEET, 'botox', 12, 144],
  ],
  [[['lips'], 'restylaneKysse', 1, 650]],
  [
    [['forehead', 'glabella'], 'xeomin', 18, 198],
    [['masseterL', 'masseterR'], 'xeomin', 25, 275],
    [['chin'], 'xeomin', 6, 66],
  ],
  [
    [['glabella'], 'dysport', 50, 250],
    [CROWS_FEET, 'dysport', 30, 144],
  ],
];
const FIRST_OLDER_AGE_DAYS = 210;
const MAX_HISTORY_DAYS = 12_000;
const MAX_INTERVAL_DAYS = 55;

/** An id as long as a UUID, so that the document has a realistic size. */
export function createSampleId(kind: string, index: number): string {
  return `${kind}-${index}`.padEnd(36, '_');
}

function getSampleVisit(index: number, visitCount: number): [ageDays: number, rows: SampleRow[]] {
  const olderIndex = index - RECENT_VISITS.length;
  const intervalDays = Math.min(MAX_INTERVAL_DAYS, Math.floor(MAX_HISTORY_DAYS / visitCount));
  return (
    RECENT_VISITS[index] ?? [
      FIRST_OLDER_AGE_DAYS + olderIndex * intervalDays,
      OLDER_VISITS[olderIndex % OLDER_VISITS.length] ?? [],
    ]
  );
}

/** An onboarded user's document with `visitCount` visits before `today`. */
export function buildSampleHistory(visitCount: number, today: CalendarDate): LogDocument {
  const document = createEmptyDocument('USD');
  const products = buildProductIndex([]);
  const createdAt = `${today}T00:00:00.000Z`;
  document.settings.disclaimerAcceptedAt = createdAt;
  document.providers = PROVIDER_NAMES.slice(0, visitCount).map((name, index) => ({
    id: createSampleId('provider', index),
    name,
    clinic: null,
    notes: null,
    createdAt,
  }));

  for (let index = visitCount - 1; index >= 0; index--) {
    const [ageDays, rows] = getSampleVisit(index, visitCount);
    const treatmentId = createSampleId('visit', index);
    document.treatments.push({
      id: treatmentId,
      date: addCalendarDays(today, -ageDays),
      providerId: createSampleId('provider', index % 3 === 0 ? 1 : 0),
      notes: index === 1 ? 'Asked to keep a little movement in the brows.' : null,
      receiptImageUri: null,
      isTouchUp: false,
      createdAt,
      updatedAt: createdAt,
    });
    for (const [zoneIds, productId, amount, price] of rows) {
      for (const zoneId of zoneIds) {
        document.zoneTreatments.push({
          id: createSampleId('row', document.zoneTreatments.length),
          treatmentId,
          zoneId,
          productId,
          amount,
          unitType: getProduct(products, productId).unitType,
          priceCents: price * 100,
          currency: 'USD',
          lotNumber: `C${4820 + index}C3`,
          endedOn: null,
        });
      }
    }
  }
  return document;
}
