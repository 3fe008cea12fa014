import { randomUUID } from 'node:crypto';

import { buildDocument, buildPhoto, buildProvider, buildTreatment } from './builders';

const ZONE_IDS = ['forehead', 'crowsFeetL', 'crowsFeetR', 'nasolabialL', 'nasolabialR'];

/** Document fields for `visitCount` visits of 5 zones and 2 photos, with UUIDs as on a device. */
export function buildLargeLog(visitCount) {
  const provider = buildProvider({ id: randomUUID() });
  const treatments = Array.from({ length: visitCount }, (_, index) =>
    buildTreatment({
      id: randomUUID(),
      daysAgo: index * 7,
      providerId: provider.id,
      notes: 'n'.repeat(200),
      receiptImageUri: `images/${randomUUID()}.jpg`,
      zones: ZONE_IDS.map((zoneId) => ({ id: randomUUID(), zoneId, lotNumber: 'C8123-AB45' })),
    }),
  );
  const photos = treatments.flatMap(({ id: treatmentId }) =>
    ['before', 'after'].map((kind) => buildPhoto({ id: randomUUID(), treatmentId, kind })),
  );
  return { providers: [provider], treatments, photos };
}

/** Document fields whose JSON without its settings is exactly `byteCount` bytes long. */
export function buildLogOfSize(byteCount) {
  const { settings, ...records } = buildDocument({ providers: [buildProvider({ id: '' })] });
  const recordBytes =
    JSON.stringify({ ...records, settings }).length - JSON.stringify(settings).length;
  return { providers: [buildProvider({ id: 'p'.repeat(byteCount - recordBytes) })] };
}
