import type { ParsedReceipt } from '@/types/receipt';

/** The first row of any text can be read as a provider name, so a name alone does not count. */
export function isReceiptUsable({ date, totalCents, items }: ParsedReceipt): boolean {
  return date !== null || totalCents !== null || items.length > 0;
}
