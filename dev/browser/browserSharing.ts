import type { FakeFileStore } from '../fakeFileStore';
import { createFakeSharing, type FakeSharing } from '../fakeSharing';

/** Downloads the file. The fake printer's PDF holds HTML, so it is downloaded as a web page. */
export function createBrowserSharing(files: FakeFileStore): FakeSharing {
  const sharing = createFakeSharing();
  return {
    ...sharing,
    async shareFile(request) {
      await sharing.shareFile(request);
      const file = await files.openFile(request.uri);
      const bytes = await file.read(0, file.size);
      const type = request.mimeType === 'application/pdf' ? 'text/html' : request.mimeType;

      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes.slice()], { type }));
      link.download = request.uri.replace(/^.*\//, '').replace(/\.pdf$/, '.html');
      link.click();
    },
  };
}
