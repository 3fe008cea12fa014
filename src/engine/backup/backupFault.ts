import type { DocumentFault } from '../document';

/** Why a backup could not be written or restored. */
export type BackupFault =
  | DocumentFault
  | 'notBackup'
  | 'damagedArchive'
  | 'encrypted'
  | 'unsupportedCompression'
  | 'unexpectedEntry'
  | 'entryTooLarge'
  | 'tooManyEntries'
  | 'documentTooLarge'
  | 'fileAccessFailed'
  | 'cancelled';

export class BackupError extends Error {
  constructor(
    readonly fault: BackupFault,
    detail: string,
  ) {
    super(`${fault}: ${detail}`);
  }
}

/** Any error other than a `BackupError` comes from the file system or storage. */
export function getBackupFault(error: unknown): BackupFault {
  return error instanceof BackupError ? error.fault : 'fileAccessFailed';
}
