import type { CalendarDate } from '@/types/primitives';

/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export function getPaperSize(regionCode: string | null): 'A4' | 'Letter' {
  return regionCode !== null && LETTER_REGIONS.has(regionCode) ? 'Letter' : 'A4';
}

export function getPdfFileName(today: CalendarDate): string {
  return `Evenfall-summary-${today}.pdf`;
}

export function getCsvFileName(today: CalendarDate): string {
  return `Evenfall-treatments-${today}.csv`;
}
