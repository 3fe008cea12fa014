import { isAnyOf } from '@reduxjs/toolkit';

import { documentCommitted, documentLoaded } from './events';
import { runHousekeeping } from './housekeeping';
import { updateRecoveryCopy } from './recoveryCopy';
import type { StartListening } from './store';

/** Longer than the screen transition that follows a launch or a Save. */
const RECOVERY_COPY_DELAY_MS = 500;

export function startStorageListeners(startListening: StartListening): void {
  startListening({
    actionCreator: documentLoaded,
    async effect(_action, { dispatch }) {
      await dispatch(runHousekeeping());
    },
  });

  startListening({
    matcher: isAnyOf(documentLoaded, documentCommitted),
    async effect(_action, { cancelActiveListeners, delay, getState, extra }) {
      cancelActiveListeners();
      await delay(RECOVERY_COPY_DELAY_MS);
      // After a failure the previous copy remains, and the next change or launch retries.
      await extra
        .enqueueWrite(() => updateRecoveryCopy(extra.services.files, getState().document))
        .catch(() => undefined);
    },
  });
}
