import { Platform } from 'react-native';

import { deviceSystem } from '@/services/device/system';

import type * as BrowserServices from './browser/createBrowserServices';
import type * as PhoneServices from './createPhoneServices';
import type { DevClock } from './devClock';
import type { DevServices } from './devServices';

/** Loads only one platform's module: several device adapters cannot be imported in a browser. */
export function createDevServices(clock: DevClock, isPersistent: boolean): DevServices {
  const system = { ...deviceSystem, getNow: clock.getNow };
  if (Platform.OS === 'web') {
    const browser: typeof BrowserServices = require('./browser/createBrowserServices');
    return browser.createBrowserServices(system, isPersistent);
  } else {
    const phone: typeof PhoneServices = require('./createPhoneServices');
    return phone.createPhoneServices(system);
  }
}
