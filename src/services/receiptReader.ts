export interface ReceiptReader {
  /** Resolves to the printed rows of the image, top to bottom, or to an empty list. */
  read(uri: string): Promise<string[]>;
}
