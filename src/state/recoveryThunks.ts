import { processPaths } from '@/engine/backup/backupArchive';
import { createEmptyDocument, FALLBACK_CURRENCY } from '@/engine/document';
import type { LogDocument } from '@/types/document';

import { exportZipFile } from './backupThunks';
import { replaceUnreadableDocument, type CommitThunk } from './commit';
import { readRecoveryCopy } from './recoveryCopy';
import { DOCUMENT_KEY } from './storageKeys';
import type { AppThunk } from './store';

const STORED_VALUE_ENTRY_NAME = 'stored-value.txt';

/** Dispatch `launchApp` after this and `startFresh`. */
export function restoreRecoveryCopy(recoveryCopy: LogDocument): CommitThunk {
  return replaceUnreadableDocument(async () => recoveryCopy);
}

/** Stores an empty log, with the recovery copy's settings if there is one, so the lock stays on. */
export function startFresh(): CommitThunk {
  return (dispatch, _getState, { services: { files, system } }) =>
    dispatch(
      replaceUnreadableDocument(async () => {
        const document = createEmptyDocument(system.getLocale().currencyCode ?? FALLBACK_CURRENCY);
        const recoveryCopy = await readRecoveryCopy(files);
        return { ...document, settings: (recoveryCopy ?? document).settings };
      }),
    );
}

/** Shares the stored value and every private file as they are. Resolves to false on a failure. */
export function shareUnreadableData(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { services: { files, sharing, storage, system } }) => {
    const storedValue = await storage.getItem(DOCUMENT_KEY).catch(() => null);
    const naming = { label: 'unreadable-data', now: system.getNow() };
    try {
      const { uri } = await exportZipFile(files, naming, async (zip) => {
        await zip.addEntry(STORED_VALUE_ENTRY_NAME, new TextEncoder().encode(storedValue ?? ''));
        await processPaths(await files.listPrivateFiles(), {}, async (path) => {
          const bytes = await files.readPrivateFile(path);
          if (bytes) await zip.addEntry(path, bytes);
        });
        await zip.finish();
      });
      await sharing.shareFile({ uri, mimeType: 'application/zip' });
      return true;
    } catch {
      return false;
    }
  };
}
