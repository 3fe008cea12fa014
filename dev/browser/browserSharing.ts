import type { FakeFileStore } from '../fakeFileStore';
import { createFakeSharing, type FakeSharing } from '../fakeSharing';

export function createBrowserSharing(_files: FakeFileStore): FakeSharing {
  return createFakeSharing();
}
