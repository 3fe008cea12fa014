import type { RecognizedLine } from '@/engine/receipt/uprightBoxes';

import { createDeviceReceiptReader } from './receiptReader';

function buildLine(text: string, left: number, top: number, degrees: number): RecognizedLine {
  const radians = (degrees * Math.PI) / 180;
  const rotatePoint = (x: number, y: number) => ({
    x: 1000 + x * Math.cos(radians) - y * Math.sin(radians),
    y: 1000 + x * Math.sin(radians) + y * Math.cos(radians),
  });
  const [right, bottom] = [left + text.length * 12, top + 20];
  return {
    text,
    corners: [
      rotatePoint(left, top),
      rotatePoint(right, top),
      rotatePoint(right, bottom),
      rotatePoint(left, bottom),
    ],
  };
}

describe('createDeviceReceiptReader', () => {
  it.each([0, 12, -90, 180])(
    'returns the printed rows of a photo rotated by %d degrees',
    async (degrees) => {
      const reader = createDeviceReceiptReader({
        recognizeText: async () => [
          buildLine('$240.00', 500, 0, degrees),
          buildLine('$260.00', 500, 28, degrees),
          buildLine('Botox 20 units', 0, 0, degrees),
          buildLine('Total', 0, 28, degrees),
        ],
      });

      expect(await reader.read('file:///receipt.jpg')).toEqual([
        'Botox 20 units $240.00',
        'Total $260.00',
      ]);
    },
  );

  it('passes the uri to the native module', async () => {
    const recognizeText = jest.fn().mockResolvedValue([]);

    await createDeviceReceiptReader({ recognizeText }).read('file:///receipt.jpg');

    expect(recognizeText).toHaveBeenCalledWith('file:///receipt.jpg');
  });

  it('returns an empty list for an image without text', async () => {
    const reader = createDeviceReceiptReader({ recognizeText: async () => [] });

    expect(await reader.read('file:///blank.jpg')).toEqual([]);
  });

  it('rejects when recognition fails', async () => {
    const reader = createDeviceReceiptReader({
      recognizeText: () => Promise.reject(new Error('Unreadable image')),
    });

    await expect(reader.read('file:///missing.jpg')).rejects.toThrow('Unreadable image');
  });
});
