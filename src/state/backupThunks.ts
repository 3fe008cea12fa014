import { writeBackupArchive, type ProgressOptions } from '@/engine/backup/backupArchive';
import { getBackupFault, type BackupFault } from '@/engine/backup/backupFault';
import { createZipWriter, type ZipWriter } from '@/engine/backup/zipWriter';
import { toCalendarDate } from '@/engine/calendarDate';
import type { FileStore } from '@/services/fileStore';

import { updateSettings } from './settingsThunks';
import type { AppThunk } from './store';

export type BackupResult<Value> = { ok: true; value: Value } | { ok: false; fault: BackupFault };

export interface CreatedBackup {
  uri: string;
  createdAt: string;
  omittedImageCount: number;
}

export function toBackupResult<Value>(operation: Promise<Value>): Promise<BackupResult<Value>> {
  return operation.then(
    (value) => ({ ok: true, value }),
    (error: unknown) => ({ ok: false, fault: getBackupFault(error) }),
  );
}

/** Writes `Evenfall-<label>-<date>.zip` to the cache. A failure leaves no partial file. */
export async function exportZipFile<Result>(
  files: FileStore,
  { label, now }: { label: string; now: Date },
  writeEntries: (zip: ZipWriter) => Promise<Result>,
): Promise<{ uri: string; result: Result }> {
  const writer = await files.createExportFile(`Evenfall-${label}-${toCalendarDate(now)}.zip`);
  try {
    const result = await writeEntries(createZipWriter(writer.write, now)).finally(writer.close);
    return { uri: writer.uri, result };
  } catch (error) {
    await files.deleteCacheFile(writer.uri);
    throw error;
  }
}

/** Runs in the write queue, so that no change deletes an image while it is being copied. */
export function createBackup(
  options: ProgressOptions = {},
): AppThunk<Promise<BackupResult<CreatedBackup>>> {
  return (_dispatch, getState, { services: { files, system }, enqueueWrite }) =>
    toBackupResult(
      enqueueWrite(async () => {
        const now = system.getNow();
        const createdAt = now.toISOString();
        const current = getState().document;
        const document = { ...current, settings: { ...current.settings, lastBackupAt: createdAt } };
        const { uri, result } = await exportZipFile(files, { label: 'backup', now }, (zip) =>
          writeBackupArchive(zip, { document, readImage: files.readPrivateFile }, options),
        );
        return { uri, createdAt, omittedImageCount: result };
      }),
    );
}

/** Resolves to false when the share sheet did not open. It does not report a cancellation. */
export function shareBackup({ uri, createdAt }: CreatedBackup): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services: { sharing } }) => {
    try {
      await sharing.shareFile({ uri, mimeType: 'application/zip' });
    } catch {
      return false;
    }
    await dispatch(updateSettings({ lastBackupAt: createdAt }));
    return true;
  };
}
