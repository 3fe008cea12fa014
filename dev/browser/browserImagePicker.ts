import type { FakeFileStore } from '../fakeFileStore';
import { createFakeImagePicker, type FakeImagePicker } from '../fakeImagePicker';
import { getSamplePhoto } from '../scenarios/samplePhotos';

/** Alternates between the "before" and the "after" sample. */
export function createBrowserImagePicker(files: FakeFileStore): FakeImagePicker {
  return createFakeImagePicker(files, (pickNumber) =>
    getSamplePhoto('face', pickNumber % 2 === 1 ? 'before' : 'after'),
  );
}
