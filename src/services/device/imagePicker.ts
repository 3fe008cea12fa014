import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import * as v from 'valibot';

import type { ImagePicker, ImageSource, PickImageResult } from '../imagePicker';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

// EXIF is requested only for the capture time; re-encoding drops all of it.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', exif: true };

// On Android 7 to 9 the camera also asks for storage access, and rejects with this code.
const permissionErrorSchema = v.object({ code: v.literal('ERR_USER_REJECTED_PERMISSIONS') });

/** EXIF writes local time as `YYYY:MM:DD HH:MM:SS`. */
const EXIF_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;

function readCaptureTime({ exif }: ImagePickerAsset): string | undefined {
  const [, year, month, day, time] = EXIF_TIME_PATTERN.exec(exif?.DateTimeOriginal) ?? [];
  if (!time) return undefined;
  const instant = parseISO(`${year}-${month}-${day}T${time}`);
  return isValid(instant) ? instant.toISOString() : undefined;
}

async function encodeJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // The rendered size follows the EXIF orientation, which decides the long edge.
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    const image = await context.renderAsync();
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return uri;
  } finally {
    context.release();
  }
}

function deleteOriginal({ uri }: ImagePickerAsset): void {
  new File(uri).delete();
}

async function pickAndEncode(source: ImageSource): Promise<PickImageResult> {
  // The library picker runs outside the app and needs no permission.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
  if (!asset) return { status: 'cancelled' };
  try {
    return { status: 'picked', uri: await encodeJpeg(asset.uri), takenAt: readCaptureTime(asset) };
  } finally {
    deleteOriginal(asset);
  }
}

async function deletePendingOriginals(): Promise<void> {
  const result = await getPendingResultAsync();
  if (result && 'assets' in result) result.assets?.forEach(deleteOriginal);
}

export const deviceImagePicker: ImagePicker = {
  pickImage: (source) =>
    pickAndEncode(source).catch((error: unknown) => ({
      status: v.is(permissionErrorSchema, error) ? 'denied' : 'failed',
    })),
  async discardInterruptedPick() {
    // A failed deletion is harmless: the next launch clears the cache.
    await Promise.allSettled([deletePendingOriginals()]);
  },
};
