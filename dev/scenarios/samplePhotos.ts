import { addCalendarDays } from '@/engine/calendarDate';
import { groupBy } from '@/engine/collections';
import { createImagePath } from '@/engine/document';
import { toNoonTimestamp, type PhotoKind } from '@/engine/photos';
import type { FileStore } from '@/services/fileStore';
import type { LogDocument } from '@/types/document';
import type { Photo } from '@/types/records';
import type { ZoneId } from '@/types/zone';

import { createSampleId } from './sampleHistory';
import sampleImages from './sampleImages.json';

type SampleCrop = keyof typeof sampleImages.photos;

/** A visit whose first zone is listed here gets close-ups that are tagged with that zone. */
const CLOSE_UP_CROPS: Partial<Record<ZoneId, SampleCrop>> = {
  forehead: 'upperFace',
  lips: 'lowerFace',
};

const PHOTO_DELAY_DAYS: Record<PhotoKind, number> = { before: 0, after: 14 };

/** One visit in this many has no photos, starting with the third newest. */
const SKIPPED_VISIT_PERIOD = 10;
const FIRST_SKIPPED_INDEX = 2;

const RECEIPT_VISIT_ID = createSampleId('visit', 1);
const RECEIPT_PATH = createImagePath(createSampleId('receipt', 0));

const decodedImages = new Map<string, Uint8Array>();

/** `npm run samples` draws these JPEGs. They are base64, so that no platform has to fetch them. */
function decodeImage(base64: string): Uint8Array {
  const bytes =
    decodedImages.get(base64) ??
    Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  decodedImages.set(base64, bytes);
  return bytes;
}

export function getSamplePhoto(crop: SampleCrop, kind: PhotoKind): Uint8Array {
  return decodeImage(sampleImages.photos[crop][kind]);
}

/** Writes sample images and returns `document` with their Photo rows and one kept receipt. */
export async function addSamplePhotos(
  document: LogDocument,
  files: FileStore,
): Promise<LogDocument> {
  const rowsByTreatmentId = groupBy(document.zoneTreatments, (row) => row.treatmentId);
  const treatments = [...document.treatments]
    .reverse()
    .filter((_, index) => index % SKIPPED_VISIT_PERIOD !== FIRST_SKIPPED_INDEX);
  const photos: Photo[] = [];

  for (const treatment of treatments) {
    const zoneId = rowsByTreatmentId.get(treatment.id)?.[0].zoneId;
    const closeUpCrop = zoneId && CLOSE_UP_CROPS[zoneId];
    for (const kind of ['before', 'after'] as const) {
      const id = createSampleId('photo', photos.length);
      const fileUri = createImagePath(id);
      await files.writePrivateFile(fileUri, getSamplePhoto(closeUpCrop ?? 'face', kind));
      photos.push({
        id,
        treatmentId: treatment.id,
        zoneId: closeUpCrop ? zoneId : null,
        kind,
        takenAt: toNoonTimestamp(addCalendarDays(treatment.date, PHOTO_DELAY_DAYS[kind])),
        fileUri,
      });
    }
  }

  await files.writePrivateFile(RECEIPT_PATH, decodeImage(sampleImages.receipt));
  return {
    ...document,
    photos,
    treatments: document.treatments.map((treatment) =>
      treatment.id === RECEIPT_VISIT_ID
        ? { ...treatment, receiptImageUri: RECEIPT_PATH }
        : treatment,
    ),
  };
}
