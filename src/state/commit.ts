import { listImagePaths, serializeDocument } from '@/engine/document';
import type { FileStore } from '@/services/fileStore';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { LogDocument } from '@/types/document';

import { refreshClock } from './clockSlice';
import { reduceDocument, type DocumentAction } from './documentSlice';
import { documentCommitted } from './events';
import { DOCUMENT_KEY } from './storageKeys';
import type { AppThunk, RootState } from './store';

export type CommitFailure = 'writeFailed' | 'documentTooLarge' | 'premiumRequired' | 'invalidInput';

export type CommitResult = { ok: true } | { ok: false; failure: CommitFailure };

export type CommitThunk = AppThunk<Promise<CommitResult>>;

/**
 * Runs inside the write queue with the latest state. It checks access and input, moves any new
 * image into the private directory, and returns the action to apply or the reason to refuse.
 */
type PrepareChange = (
  state: RootState,
) => DocumentAction | CommitFailure | Promise<DocumentAction | CommitFailure>;

/** A failed deletion is harmless: the next launch deletes every unreferenced image. */
async function deleteUnreferencedImages(
  files: FileStore,
  discardedDocument: LogDocument,
  keptDocument: LogDocument,
): Promise<void> {
  const keptPaths = new Set(listImagePaths(keptDocument));
  const paths = listImagePaths(discardedDocument).filter((path) => !keptPaths.has(path));
  await Promise.allSettled(paths.map((path) => files.deletePrivateFile(path)));
}

async function writeDocument(
  storage: KeyValueStorage,
  document: LogDocument,
): Promise<CommitResult> {
  const json = serializeDocument(document);
  if (json === null) return { ok: false, failure: 'documentTooLarge' };
  return storage.setItem(DOCUMENT_KEY, json).then(
    () => ({ ok: true }),
    () => ({ ok: false, failure: 'writeFailed' }),
  );
}

/**
 * The only way to change a loaded document. The store is updated after the write succeeds, and
 * image files that the stored document does not refer to are deleted. Never rejects.
 */
export function commitChange(prepareChange: PrepareChange): CommitThunk {
  return (dispatch, getState, { services: { storage, files }, enqueueWrite }) => {
    async function applyChange(): Promise<CommitResult> {
      if (getState().load.status !== 'ready') return { ok: false, failure: 'writeFailed' };
      dispatch(refreshClock());
      const action = await prepareChange(getState());
      if (typeof action === 'string') return { ok: false, failure: action };

      const previousDocument = getState().document;
      const nextDocument = reduceDocument(previousDocument, action);
      const result = await writeDocument(storage, nextDocument);
      if (result.ok) {
        dispatch(documentCommitted(nextDocument));
        await deleteUnreferencedImages(files, previousDocument, nextDocument);
      } else {
        await deleteUnreferencedImages(files, nextDocument, previousDocument);
      }
      return result;
    }

    return enqueueWrite(applyChange).catch(() => ({ ok: false, failure: 'writeFailed' }));
  };
}

/** Overwrites a stored document that failed to load; `launchApp` then loads it. Never rejects. */
export function replaceUnreadableDocument(
  prepareDocument: () => Promise<LogDocument>,
): CommitThunk {
  return (_dispatch, getState, { services: { storage }, enqueueWrite }) =>
    enqueueWrite(async (): Promise<CommitResult> => {
      if (getState().load.status !== 'failed') return { ok: false, failure: 'invalidInput' };
      return writeDocument(storage, await prepareDocument());
    }).catch(() => ({ ok: false, failure: 'writeFailed' }));
}
