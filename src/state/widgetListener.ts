import { isAnyOf } from '@reduxjs/toolkit';

import { clockRead } from './clockSlice';
import { entitlementChanged } from './entitlementSlice';
import { documentCommitted, documentLoaded } from './events';
import { createSerialQueue } from './serialQueue';
import type { StartListening } from './store';
import { selectWidgetSnapshot } from './widgetSelectors';

const isSnapshotInput = isAnyOf(documentLoaded, documentCommitted, entitlementChanged, clockRead);

export function startWidgetListener(startListening: StartListening): void {
  const enqueueWrite = createSerialQueue();
  let writtenJson: string | null = null;

  startListening({
    predicate: (action, state) => isSnapshotInput(action) && state.load.status === 'ready',
    async effect(_action, { getState, extra: { services } }) {
      async function writeChangedSnapshot(): Promise<void> {
        const snapshot = selectWidgetSnapshot(getState());
        const json = JSON.stringify(snapshot);
        if (json === writtenJson) return;
        writtenJson = null;
        await services.widgetSnapshot.write(snapshot);
        writtenJson = json;
      }

      // A failed write leaves `writtenJson` null, so the next matching action repeats it.
      await enqueueWrite(writeChangedSnapshot).catch(() => undefined);
    },
  });
}
