import type { LogDocument } from '@/types/document';
import type { CalendarDate } from '@/types/primitives';

export interface LogSummary {
  visitCount: number;
  photoCount: number;
  receiptCount: number;
  providerCount: number;
  lastVisitDate: CalendarDate | null;
}

export function summarizeLog({ treatments, photos, providers }: LogDocument): LogSummary {
  const dates = treatments.map(({ date }) => date).sort();
  return {
    visitCount: treatments.length,
    photoCount: photos.length,
    receiptCount: treatments.filter(({ receiptImageUri }) => receiptImageUri !== null).length,
    providerCount: providers.length,
    lastVisitDate: dates.at(-1) ?? null,
  };
}
