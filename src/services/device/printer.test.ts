import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { devicePrinter } from './printer';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

const html = '<html><head></head><body>Summary</body></html>';

it('passes Letter dimensions and the margins that the platform reads', async () => {
  await devicePrinter.printToFile({ html, paperSize: 'Letter' });

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    Platform.select({
      ios: { html, width: 612, height: 792, margins: { top: 36, right: 36, bottom: 36, left: 36 } },
      android: {
        html: '<html><head><style>@page { margin: 36pt; }</style></head><body>Summary</body></html>',
        width: 612,
        height: 792,
        textZoom: 100,
      },
    }),
  );
});

it('passes 595 by 842 points for A4', async () => {
  await devicePrinter.printToFile({ html, paperSize: 'A4' });

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
});

it('resolves to the URI of the printed file', async () => {
  const uri = await devicePrinter.printToFile({ html, paperSize: 'A4' });

  expect(uri).toBe('file:///cache/Print/1.pdf');
});
