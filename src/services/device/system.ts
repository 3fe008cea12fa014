import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { System } from '../system';

export const deviceSystem: System = {
  getNow: () => new Date(),
  getLocale() {
    const [{ languageTag, regionCode, currencyCode }] = getLocales();
    return { languageTag, regionCode, currencyCode };
  },
  createId: () => randomUUID(),
  openSettings: () => Linking.openSettings(),
};
