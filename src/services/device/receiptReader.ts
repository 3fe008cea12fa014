import { joinBoxes } from '@/engine/receipt/joinBoxes';
import { toUprightBoxes, type RecognizedLine } from '@/engine/receipt/uprightBoxes';

import type { ReceiptReader } from '../receiptReader';

/** Implemented by `modules/receipt-ocr`. */
export interface ReceiptOcrModule {
  /** Resolves to the lines in any order. Rejects when `uri` is not a readable image file. */
  recognizeText(uri: string): Promise<RecognizedLine[]>;
}

export function createDeviceReceiptReader(nativeModule: ReceiptOcrModule): ReceiptReader {
  return {
    async read(uri) {
      return joinBoxes(toUprightBoxes(await nativeModule.recognizeText(uri)));
    },
  };
}
