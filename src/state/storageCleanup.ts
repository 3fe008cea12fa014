import { hasRecords, listImagePaths } from '@/engine/document';
import type { FileStore } from '@/services/fileStore';
import type { LogDocument } from '@/types/document';

import { RECOVERY_COPY_PATH } from './recoveryCopy';
import type { AppThunk } from './store';

/** Attempts every task, and resolves to true when all of them succeeded. */
async function settleTasks(tasks: Promise<unknown>[]): Promise<boolean> {
  const results = await Promise.allSettled(tasks);
  return results.every(({ status }) => status === 'fulfilled');
}

async function deleteUnreferencedFiles(files: FileStore, document: LogDocument): Promise<boolean> {
  const paths = await files.listPrivateFiles().catch(() => null);
  if (paths === null) return false;
  const keptPaths = new Set(listImagePaths(document));
  if (hasRecords(document)) keptPaths.add(RECOVERY_COPY_PATH);
  return settleTasks(
    paths.filter((path) => !keptPaths.has(path)).map((path) => files.deletePrivateFile(path)),
  );
}

/**
 * Deletes the cache and every unreferenced private file, which also completes an interrupted
 * change. Resolves to false when a deletion failed. Never rejects.
 */
export function cleanUpStorage(): AppThunk<Promise<boolean>> {
  return (_dispatch, getState, { services: { files, notifications }, enqueueWrite }) =>
    enqueueWrite(async () => {
      const { document } = getState();
      const outcomes = await Promise.all([
        deleteUnreferencedFiles(files, document),
        settleTasks([
          files.clearCache(),
          ...(hasRecords(document) ? [] : [notifications.dismissDelivered()]),
        ]),
      ]);
      return outcomes.every(Boolean);
    });
}
