export interface PrintRequest {
  /** A complete document that sets no page margin; the printer adds `PAGE_MARGIN_POINTS`. */
  html: string;
  paperSize: 'A4' | 'Letter';
}

export const PAGE_MARGIN_POINTS = 36;

export interface Printer {
  /** Renders `request.html` to a PDF in the cache and resolves to its URI. */
  printToFile(request: PrintRequest): Promise<string>;
}
