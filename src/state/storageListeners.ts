import { isAnyOf } from '@reduxjs/toolkit';

import { documentCommitted, documentLoaded } from './events';
import { updateRecoveryCopy } from './recoveryCopy';
import { cleanUpStorage } from './storageCleanup';
import type { StartListening } from './store';

/** Longer than the screen transition that follows a launch or a Save. */
const RECOVERY_COPY_DELAY_MS = 500;

export function startStorageListeners(startListening: StartListening): void {
  startListening({
    actionCreator: documentLoaded,
    async effect(_action, { dispatch }) {
      await dispatch(cleanUpStorage());
    },
  });

  startListening({
    matcher: isAnyOf(documentLoaded, documentCommitted),
    async effect(action, { cancelActiveListeners, delay, getState, extra }) {
      function writeLatestCopy(): Promise<void> {
        const { document } = getState();
        const isValidated = documentLoaded.match(action) && action.payload === document;
        return updateRecoveryCopy(extra.services.files, document, { isValidated });
      }

      cancelActiveListeners();
      await delay(RECOVERY_COPY_DELAY_MS);
      // After a failure the previous copy remains, and the next change or launch retries.
      await extra.enqueueWrite(writeLatestCopy).catch(() => undefined);
    },
  });
}
