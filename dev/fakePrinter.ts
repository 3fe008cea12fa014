import type { Printer } from '@/services/printer';

import type { FakeFileStore } from './fakeFileStore';

/** The "PDF" that it writes holds the HTML. */
export function createFakePrinter(files: FakeFileStore): Printer {
  return {
    printToFile: async ({ html }) =>
      files.addCacheFile('print.pdf', new TextEncoder().encode(html)),
  };
}
