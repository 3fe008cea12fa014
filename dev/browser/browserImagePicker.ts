import type { FakeFileStore } from '../fakeFileStore';
import { createFakeImagePicker, type FakeImagePicker } from '../fakeImagePicker';

export function createBrowserImagePicker(files: FakeFileStore): FakeImagePicker {
  return createFakeImagePicker(files);
}
