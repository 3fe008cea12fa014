import { createPlayBilling } from './playBilling';
import { createStoreKitBilling } from './storeKitBilling';
import type { StoreBillingModule } from '../../../modules/store-billing/types';
import type { Billing } from '../billing';
import type { System } from '../system';

/** `nativeModule` is a parameter because importing it fails outside a native build. */
export function createDeviceBilling(
  nativeModule: StoreBillingModule,
  clock: Pick<System, 'getNow'>,
): Billing {
  return nativeModule.store === 'appStore'
    ? createStoreKitBilling(nativeModule, clock)
    : createPlayBilling(nativeModule, clock);
}
