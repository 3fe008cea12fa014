import { isAnyOf } from '@reduxjs/toolkit';

import { entitlementChanged } from './entitlementSlice';
import { appForegrounded, documentLoaded } from './events';
import { ENTITLEMENT_KEY } from './storageKeys';
import type { StartListening } from './store';

export function startEntitlementListener(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(documentLoaded, appForegrounded),
    async effect(_action, { dispatch, extra: { services } }) {
      const answer = await services.billing.getEntitlement().catch(() => null);
      if (!answer) return;
      const entitlement = { ...answer, checkedAt: services.system.getNow().toISOString() };
      dispatch(entitlementChanged(entitlement));
      await services.storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement)).catch(() => {});
    },
  });
}
