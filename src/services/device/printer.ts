import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE_MARGIN_POINTS as MARGIN, type Printer } from '../printer';

const PAPER_SIZES_IN_POINTS = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

/** iOS takes margins as an option; Android reads them only from an `@page` rule. */
function buildPlatformOptions(html: string): FilePrintOptions {
  if (Platform.OS === 'ios') {
    return { html, margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN } };
  }
  return {
    html: html.replace('</head>', `<style>@page { margin: ${MARGIN}pt; }</style></head>`),
    // Without it, the WebView applies the system font scale to the printed page.
    textZoom: 100,
  };
}

export const devicePrinter: Printer = {
  async printToFile({ html, paperSize }) {
    const options = { ...PAPER_SIZES_IN_POINTS[paperSize], ...buildPlatformOptions(html) };
    return (await printToFileAsync(options)).uri;
  },
};
