export interface Printer {
  /** Renders `html` to a PDF in the cache and resolves to its URI. */
  printToFile(request: { html: string; paperSize: 'A4' | 'Letter' }): Promise<string>;
}
