import { addCalendarDays, toCalendarDate } from '@/engine/calendarDate';
import type { ReceiptReader } from '@/services/receiptReader';
import type { System } from '@/services/system';

export interface SampleReceiptReader extends ReceiptReader {
  isReadable: boolean;
}

/** Reads the same sample receipt, dated yesterday, from any image. */
export function createSampleReceiptReader(clock: Pick<System, 'getNow'>): SampleReceiptReader {
  const reader: SampleReceiptReader = {
    isReadable: true,
    async read() {
      if (!reader.isReadable) return [];
      return [
        'Larkspur Clinic',
        `Date: ${addCalendarDays(toCalendarDate(clock.getNow()), -1)}`,
        'Botox - Forehead 20 units $240.00',
        'Lot C4821C3',
        'Botox - Glabella 20 units $260.00',
        'Juvederm Voluma 1 mL $725.00',
        'Total $1,225.00',
      ];
    },
  };
  return reader;
}
