import type { Printer, PrintRequest } from '@/services/printer';

import type { FakeFileStore } from './fakeFileStore';

interface FakePrinter extends Printer {
  requests: PrintRequest[];
}

/** The "PDF" that it writes holds the HTML. */
export function createFakePrinter(files: FakeFileStore): FakePrinter {
  const requests: PrintRequest[] = [];
  return {
    requests,
    async printToFile(request) {
      requests.push(request);
      return files.addCacheFile('print.pdf', new TextEncoder().encode(request.html));
    },
  };
}
