import type { ImagePicker, PickImageResult } from '@/services/imagePicker';

import type { FakeFileStore } from './fakeFileStore';

export interface FakeImagePicker extends ImagePicker {
  status: PickImageResult['status'];
}

export function createFakeImagePicker(files: FakeFileStore): FakeImagePicker {
  let pickCount = 0;
  const fake: FakeImagePicker = {
    status: 'picked',
    async pickImage() {
      if (fake.status !== 'picked') return { status: fake.status };
      pickCount += 1;
      const uri = files.addCacheFile(
        `picked-${pickCount}.jpg`,
        Uint8Array.of(0xff, 0xd8, pickCount),
      );
      return { status: 'picked', uri };
    },
  };
  return fake;
}
