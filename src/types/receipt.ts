import type { CalendarDate } from './primitives';
import type { UnitType } from './product';
import type { ZoneId } from './zone';

export interface ReceiptItem {
  productId: string;
  amount: number | null;
  unitType: UnitType | null;
  priceCents: number | null;
  lotNumber: string | null;
  zoneIds: ZoneId[];
}

/** A field that was not found on the receipt is null. */
export interface ParsedReceipt {
  date: CalendarDate | null;
  providerName: string | null;
  currency: string | null;
  totalCents: number | null;
  items: ReceiptItem[];
}
