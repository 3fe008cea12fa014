import type { ImagePicker, ImageSource, PickImageResult } from '@/services/imagePicker';

import type { FakeFileStore } from './fakeFileStore';

export interface FakeImagePicker extends ImagePicker {
  status: PickImageResult['status'];
  /** The capture time that the next picked image records. */
  takenAt?: string;
  /** The source of each pick so far. */
  sources: ImageSource[];
}

/** `createBytes` receives the number of the pick, starting at 1. */
export function createFakeImagePicker(
  files: FakeFileStore,
  createBytes = (pickNumber: number): Uint8Array => Uint8Array.of(0xff, 0xd8, pickNumber),
): FakeImagePicker {
  const fake: FakeImagePicker = {
    status: 'picked',
    sources: [],
    async pickImage(source) {
      const pickNumber = fake.sources.push(source);
      if (fake.status !== 'picked') return { status: fake.status };
      const uri = files.addCacheFile(`picked-${pickNumber}.jpg`, createBytes(pickNumber));
      return { status: 'picked', uri, takenAt: fake.takenAt };
    },
    discardInterruptedPick: async () => {},
  };
  return fake;
}
