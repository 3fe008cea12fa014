import { deviceSystem } from '@/services/device/system';

import { createBrowserServices } from './browser/createBrowserServices';
import type { DevClock } from './devClock';
import type { DevServices } from './devServices';

export function createDevServices(clock: DevClock, isPersistent: boolean): DevServices {
  return createBrowserServices({ ...deviceSystem, getNow: clock.getNow }, isPersistent);
}
