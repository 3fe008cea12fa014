import type { ReceiptReader } from '@/services/receiptReader';

export interface FakeReceiptReader extends ReceiptReader {
  /** Sets the result of every later read. It starts as an empty list. */
  setLines(lines: readonly string[]): void;
  failNextRead(): void;
}

export function createFakeReceiptReader(): FakeReceiptReader {
  let cannedLines: readonly string[] = [];
  let shouldFailNextRead = false;

  return {
    async read(uri) {
      if (shouldFailNextRead) {
        shouldFailNextRead = false;
        throw new Error(`Simulated text recognition failure for uri ${uri}`);
      }
      return [...cannedLines];
    },
    setLines(lines) {
      cannedLines = lines;
    },
    failNextRead() {
      shouldFailNextRead = true;
    },
  };
}
