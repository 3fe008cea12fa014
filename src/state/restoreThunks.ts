import {
  listUniqueImagePaths,
  processPaths,
  readBackupArchive,
  type BackupArchive,
  type ProgressOptions,
} from '@/engine/backup/backupArchive';
import { BackupError } from '@/engine/backup/backupFault';
import { summarizeLog, type LogSummary } from '@/engine/backup/logSummary';
import { buildRestoredDocument } from '@/engine/backup/restoredDocument';
import { createImagePath } from '@/engine/document';
import type { FileStore } from '@/services/fileStore';
import type { Services } from '@/services/services';
import type { LogDocument } from '@/types/document';
import type { Settings } from '@/types/settings';

import { toBackupResult, type BackupResult } from './backupThunks';
import { commitChange, replaceUnreadableDocument, type CommitThunk } from './commit';
import { documentActions } from './documentSlice';
import { readRecoveryCopy } from './recoveryCopy';
import { updateSettings } from './settingsThunks';
import type { AppThunk, RootState } from './store';

export interface BackupContents {
  /** Counts only what a restore brings back. */
  summary: LogSummary;
  createdAt: string | null;
  missingImageCount: number;
}

/** Resolves to the image's path on this device. `pathExists` is true when a file is at `path`. */
type StoreImage = (path: string, bytes: Uint8Array, pathExists: boolean) => Promise<string>;

interface Extraction {
  document: LogDocument;
  contents: BackupContents;
}

/** Verifies each image and passes it to `storeImage`. Only one image is in memory at a time. */
async function extractArchive(
  files: FileStore,
  { document: backup, readImage }: BackupArchive,
  options: ProgressOptions & { deviceSettings: Settings; storeImage: StoreImage },
): Promise<Extraction> {
  const existingPaths = new Set(await files.listPrivateFiles());
  const paths = listUniqueImagePaths(backup);
  const storedPaths = new Map<string, string>();
  await processPaths(paths, options, async (path) => {
    const bytes = await readImage(path);
    const pathExists = existingPaths.has(path);
    if (bytes) {
      storedPaths.set(path, await options.storeImage(path, bytes, pathExists));
    } else if (pathExists) {
      // A path is a random id, so the file on this device is the image that the backup lacks.
      storedPaths.set(path, path);
    }
  });
  const document = buildRestoredDocument(backup, storedPaths, options.deviceSettings);
  const contents = {
    summary: summarizeLog(document),
    createdAt: backup.settings.lastBackupAt,
    missingImageCount: paths.length - storedPaths.size,
  };
  return { document, contents };
}

/** After a failed load, only the recovery copy knows whether the app lock was on. */
async function readDeviceSettings(files: FileStore, state: RootState): Promise<Settings> {
  const recoveryCopy = state.load.status === 'ready' ? null : await readRecoveryCopy(files);
  return (recoveryCopy ?? state.document).settings;
}

function extractFile(
  uri: string,
  options: ProgressOptions,
  storeImage: StoreImage,
): AppThunk<Promise<Extraction>> {
  return async (_dispatch, getState, { services: { files } }) => {
    const deviceSettings = await readDeviceSettings(files, getState());
    const reader = await files.openFile(uri);
    try {
      const archive = await readBackupArchive(reader);
      return await extractArchive(files, archive, { ...options, deviceSettings, storeImage });
    } finally {
      await reader.close();
    }
  };
}

/** Validates the whole file at `uri` and changes nothing. */
export function inspectBackup(
  uri: string,
  options: ProgressOptions = {},
): AppThunk<Promise<BackupResult<BackupContents>>> {
  return (dispatch) => {
    const extraction = dispatch(extractFile(uri, options, async (path) => path));
    return toBackupResult(extraction.then(({ contents }) => contents));
  };
}

function hasSameBytes(first: Uint8Array | null, second: Uint8Array): boolean {
  return first?.length === second.length && first.every((byte, index) => byte === second[index]);
}

/** Never overwrites a file, so the current log stays intact until the document is replaced. */
function createImageStager({ files, system }: Services, stagedPaths: string[]): StoreImage {
  return async (path, bytes, pathExists) => {
    if (pathExists && hasSameBytes(await files.readPrivateFile(path), bytes)) return path;
    const stagedPath = pathExists ? createImagePath(system.createId()) : path;
    stagedPaths.push(stagedPath);
    await files.writePrivateFile(stagedPath, bytes);
    return stagedPath;
  };
}

function replaceDocument(prepareDocument: () => Promise<LogDocument>): CommitThunk {
  return async (dispatch, getState) => {
    if (getState().load.status !== 'ready') {
      return dispatch(replaceUnreadableDocument(prepareDocument));
    }
    // A fresh install has no stored document, and staged images without one look like lost data.
    const result = await dispatch(updateSettings({}));
    if (!result.ok) return result;
    return dispatch(
      commitChange(async () => documentActions.documentReplaced(await prepareDocument())),
    );
  };
}

/**
 * Stages the images, then replaces the document in one write. After a failed load, dispatch
 * `launchApp` next. If the app is killed midway, the next launch deletes the unreferenced images.
 */
export function restoreBackup(
  uri: string,
  options: ProgressOptions = {},
): AppThunk<Promise<BackupResult<BackupContents>>> {
  return async (dispatch, _getState, { services, enqueueWrite }) => {
    const stagedPaths: string[] = [];
    let extraction: Promise<Extraction> | undefined;

    async function restoreFile(): Promise<BackupContents> {
      const commitResult = await dispatch(
        replaceDocument(async () => {
          extraction = dispatch(
            extractFile(uri, options, createImageStager(services, stagedPaths)),
          );
          return (await extraction).document;
        }),
      );
      // A commit reports every rejection as `writeFailed`; this rethrows the specific fault.
      const contents = (await extraction)?.contents;
      if (commitResult.ok && contents) return contents;
      const isTooLarge = !commitResult.ok && commitResult.failure === 'documentTooLarge';
      throw new BackupError(
        isTooLarge ? 'documentTooLarge' : 'fileAccessFailed',
        `commitResult is ${JSON.stringify(commitResult)}`,
      );
    }

    const result = await toBackupResult(restoreFile());
    if (!result.ok) {
      await enqueueWrite(() =>
        Promise.allSettled(stagedPaths.map(services.files.deletePrivateFile)),
      );
    }
    return result;
  };
}
