import { ImageManipulator } from 'expo-image-manipulator';
import * as NativePicker from 'expo-image-picker';

import { deviceImagePicker } from './imagePicker';
import { setTimeZone } from '../../../test/timeZone';

const mockDeleteFile = jest.fn();

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    this.delete = () => mockDeleteFile(uri);
  },
}));

const ORIGINAL_URI = 'file:///cache/ImagePicker/original.heic';
const ENCODED_URI = 'file:///cache/ImageManipulator/encoded.jpg';

/** Makes both pickers return an image that renders at `width` by `height`. */
function mockPickedImage({ width = 800, height = 600, exif } = {}) {
  const result = { canceled: false, assets: [{ uri: ORIGINAL_URI, exif }] };
  NativePicker.launchCameraAsync.mockResolvedValue(result);
  NativePicker.launchImageLibraryAsync.mockResolvedValue(result);
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: ENCODED_URI })),
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

beforeEach(() => {
  jest.clearAllMocks();
  NativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('a picked image', () => {
  it('is re-encoded as JPEG, also when it is small', async () => {
    const { image } = mockPickedImage();

    const result = await deviceImagePicker.pickImage('library');

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
    expect(result).toEqual({ status: 'picked', uri: ENCODED_URI });
  });

  it.each([
    [4032, 3024, [[{ width: 2048 }]]],
    [3024, 4032, [[{ height: 2048 }]]],
    [2048, 1536, []],
  ])('of %i by %i pixels is limited to 2,048 on its long edge', async (width, height, expected) => {
    const { context } = mockPickedImage({ width, height });

    await deviceImagePicker.pickImage('library');

    expect(context.resize.mock.calls).toEqual(expected);
  });

  it('has its original deleted from the cache', async () => {
    mockPickedImage();

    await deviceImagePicker.pickImage('camera');

    expect(mockDeleteFile.mock.calls).toEqual([[ORIGINAL_URI]]);
  });

  it('reports its EXIF capture time, read as local time', async () => {
    setTimeZone('America/Los_Angeles');
    mockPickedImage({ exif: { DateTimeOriginal: '2026:11:15 18:30:05' } });

    const { takenAt } = await deviceImagePicker.pickImage('library');

    expect(takenAt).toBe('2026-11-16T02:30:05.000Z');
  });

  it.each(['0000:00:00 00:00:00', '    :  :     :  :  ', '', '20', 1234])(
    'has no capture time when EXIF holds %p',
    async (DateTimeOriginal) => {
      mockPickedImage({ exif: { DateTimeOriginal } });

      expect(await deviceImagePicker.pickImage('library')).toEqual({
        status: 'picked',
        uri: ENCODED_URI,
      });
    },
  );
});

it('deletes an unreadable image and reports a failure', async () => {
  const { context } = mockPickedImage();
  context.renderAsync.mockRejectedValue(new Error('cannot decode the image'));

  expect(await deviceImagePicker.pickImage('library')).toEqual({ status: 'failed' });
  expect(mockDeleteFile.mock.calls).toEqual([[ORIGINAL_URI]]);
});

it('reports a cancelled picker', async () => {
  NativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceImagePicker.pickImage('library')).toEqual({ status: 'cancelled' });
});

describe('permissions', () => {
  it('are not requested for the library', async () => {
    mockPickedImage();

    await deviceImagePicker.pickImage('library');

    expect(NativePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it('keep the camera closed when denied', async () => {
    NativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await deviceImagePicker.pickImage('camera')).toEqual({ status: 'denied' });
    expect(NativePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('count as denied when Android 7 to 9 refuses storage access', async () => {
    NativePicker.launchCameraAsync.mockRejectedValue(
      Object.assign(new Error('User rejected permissions'), {
        code: 'ERR_USER_REJECTED_PERMISSIONS',
      }),
    );

    expect(await deviceImagePicker.pickImage('camera')).toEqual({ status: 'denied' });
  });
});

describe('discardInterruptedPick', () => {
  it('deletes the pending image', async () => {
    NativePicker.getPendingResultAsync.mockResolvedValue({ assets: [{ uri: ORIGINAL_URI }] });

    await deviceImagePicker.discardInterruptedPick();

    expect(mockDeleteFile.mock.calls).toEqual([[ORIGINAL_URI]]);
  });

  it('resolves when the pending image cannot be read', async () => {
    NativePicker.getPendingResultAsync.mockRejectedValue(new Error('source does not exist'));

    await expect(deviceImagePicker.discardInterruptedPick()).resolves.toBeUndefined();
  });
});
