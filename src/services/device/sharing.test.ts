import { shareAsync } from 'expo-sharing';

import { deviceSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const request = { uri: 'file:///cache/log.csv', mimeType: 'text/csv' };

it('passes the URI and the MIME type', async () => {
  await deviceSharing.shareFile(request);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/log.csv', { mimeType: 'text/csv' });
});

it('rejects when the share sheet cannot open', async () => {
  shareAsync.mockRejectedValueOnce(new Error('another share request is in progress'));

  await expect(deviceSharing.shareFile(request)).rejects.toThrow('in progress');
});
