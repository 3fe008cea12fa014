import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../sharing';

export const deviceSharing: Sharing = {
  // Android reads `mimeType`; iOS reads the extension of `uri`.
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
};
