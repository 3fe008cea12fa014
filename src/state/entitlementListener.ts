import { recordEntitlement, waitForStore } from './billingThunks';
import {
  billingUpdated,
  entitlementCheckFinished,
  isEntitlementCheckTrigger,
} from './entitlementSlice';
import { documentLoaded } from './events';
import type { StartListening } from './store';

export function startEntitlementListener(startListening: StartListening): void {
  startListening({
    actionCreator: documentLoaded,
    effect(_action, { dispatch, extra: { services } }) {
      services.billing.setUpdateListener(() => dispatch(billingUpdated()));
    },
  });

  startListening({
    matcher: isEntitlementCheckTrigger,
    async effect(_action, { cancelActiveListeners, dispatch, getState, pause, extra }) {
      // Only the latest check counts: `pause` ends an earlier one that is still waiting.
      cancelActiveListeners();
      const cachedAtStart = getState().entitlement.cached;
      const answer = await pause(waitForStore(extra.services.billing.getEntitlement()));

      // A purchase or restore that completed during the check is newer than `answer`.
      const isStale = getState().entitlement.cached !== cachedAtStart;
      if (answer && !isStale) dispatch(recordEntitlement(answer));
      dispatch(entitlementCheckFinished());
    },
  });
}
