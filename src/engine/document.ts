import * as v from 'valibot';

import { documentSchema, SCHEMA_VERSION, type LogDocument } from '@/types/document';
import { MAX_DOCUMENT_BYTES } from '@/types/limits';

import { buildProductIndex } from './products';

const DEFAULT_REMINDER_LEAD_DAYS = 14;
const RESERVED_SETTINGS_BYTES = 500;
export const FALLBACK_CURRENCY = 'USD';

export type DocumentFault = 'invalid' | 'newerSchema' | 'brokenReferences';

type ParseDocumentResult =
  { ok: true; document: LogDocument } | { ok: false; fault: DocumentFault };

const newerDocumentSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.gtValue(SCHEMA_VERSION)),
});

export function createEmptyDocument(currency: string): LogDocument {
  return {
    schemaVersion: SCHEMA_VERSION,
    settings: {
      disclaimerAcceptedAt: null,
      reminderLeadDays: DEFAULT_REMINDER_LEAD_DAYS,
      remindersEnabled: true,
      showZonesInReminders: false,
      hibernationNoticeSeenAt: null,
      currency,
      appLockEnabled: false,
      lastBackupAt: null,
    },
    providers: [],
    customProducts: [],
    treatments: [],
    zoneTreatments: [],
    durationOverrides: [],
    photos: [],
  };
}

function collectIds(rows: readonly { id: string }[]): Set<string> {
  return new Set(rows.map((row) => row.id));
}

function hasValidReferences(document: LogDocument): boolean {
  const { providers, customProducts, treatments, zoneTreatments, photos } = document;
  const providerIds = collectIds(providers);
  const treatmentIds = collectIds(treatments);
  const products = buildProductIndex(customProducts);
  return (
    [providers, customProducts, treatments, zoneTreatments, photos].every(
      (rows) => collectIds(rows).size === rows.length,
    ) &&
    treatments.every(({ providerId }) => providerId === null || providerIds.has(providerId)) &&
    zoneTreatments.every(
      ({ treatmentId, productId }) => treatmentIds.has(treatmentId) && products.has(productId),
    ) &&
    photos.every(({ treatmentId }) => treatmentIds.has(treatmentId))
  );
}

/** Returns undefined when `json` is malformed. */
export function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

export function parseDocument(json: string): ParseDocumentResult {
  const value = parseJson(json);
  if (v.is(newerDocumentSchema, value)) return { ok: false, fault: 'newerSchema' };
  const result = v.safeParse(documentSchema, value, { abortEarly: true });
  if (!result.success) return { ok: false, fault: 'invalid' };
  if (!hasValidReferences(result.output)) return { ok: false, fault: 'brokenReferences' };
  return { ok: true, document: result.output };
}

/**
 * Returns null when `document` is too large to store. Settings count as a fixed size, so that a
 * full log can still change them, be backed up and be restored.
 */
export function serializeDocument(document: LogDocument): string | null {
  const json = JSON.stringify(document);
  const recordBytes =
    new TextEncoder().encode(json).length - JSON.stringify(document.settings).length;
  return recordBytes + RESERVED_SETTINGS_BYTES > MAX_DOCUMENT_BYTES ? null : json;
}

/** False when `document` holds nothing but settings. */
export function hasRecords(document: LogDocument): boolean {
  const { providers, customProducts, treatments, durationOverrides } = document;
  return [providers, customProducts, treatments, durationOverrides].some((rows) => rows.length > 0);
}

/** The private-directory paths of every photo and receipt image that `document` refers to. */
export function listImagePaths(document: LogDocument): string[] {
  return [
    ...document.photos.map((photo) => photo.fileUri),
    ...document.treatments.flatMap((treatment) => treatment.receiptImageUri ?? []),
  ];
}

export function createImagePath(imageId: string): string {
  return `images/${imageId}.jpg`;
}
