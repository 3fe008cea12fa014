import { listImagePaths } from '@/engine/document';

import { documentLoaded } from './events';
import type { StartListening } from './store';

export function startStorageListeners(startListening: StartListening): void {
  startListening({
    actionCreator: documentLoaded,
    async effect(_action, { getState, extra: { services, enqueueWrite } }) {
      await enqueueWrite(async () => {
        const keptPaths = new Set(listImagePaths(getState().document));
        const paths = await services.files.listPrivateFiles();
        for (const path of paths.filter((candidate) => !keptPaths.has(candidate))) {
          await services.files.deletePrivateFile(path);
        }
      });
    },
  });
}
