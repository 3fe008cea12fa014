import type { BackupFault } from '@/engine/backup/backupFault';

export type ReportedFault = Exclude<BackupFault, 'cancelled'>;

const REZIP_INSTRUCTION =
  'Use the original backup, or unzip this one on a computer and zip it again';

export const RESTORE_FAULT_MESSAGES: Record<ReportedFault, { title: string; message: string }> = {
  notBackup: {
    title: 'Not an Evenfall backup',
    message: 'Choose the ZIP file whose name starts with “Evenfall-backup”.',
  },
  damagedArchive: {
    title: 'This file is incomplete',
    message: 'It was cut short or damaged. Download or copy it again, or choose an earlier backup.',
  },
  newerSchema: {
    title: 'Update the app',
    message: 'A newer version of Evenfall made this backup. Update, then restore it again.',
  },
  invalid: {
    title: 'Its records can’t be read',
    message: 'The records in this backup were edited or damaged. Choose another backup.',
  },
  brokenReferences: {
    title: 'Its records don’t match up',
    message:
      'Some of them point to a visit, product or provider that the backup doesn’t have. Choose another backup.',
  },
  encrypted: {
    title: 'This file has a password',
    message: `${REZIP_INSTRUCTION} without a password.`,
  },
  unsupportedCompression: {
    title: 'Unsupported kind of ZIP',
    message: `${REZIP_INSTRUCTION} with standard compression.`,
  },
  unexpectedEntry: {
    title: 'It contains other files',
    message:
      'A backup holds only evenfall.json and its images folder. Use the original backup, or remove the other files.',
  },
  entryTooLarge: {
    title: 'A file in it is too large',
    message: 'Evenfall never puts a file over 25 MB in a backup. Use the original backup.',
  },
  tooManyEntries: {
    title: 'It contains too many files',
    message: 'A backup holds at most 10,000 files. Use the original backup.',
  },
  documentTooLarge: {
    title: 'It has too many records',
    message: 'This backup holds more records than Evenfall can store. Choose another backup.',
  },
  fileAccessFailed: {
    title: 'Couldn’t restore',
    message:
      'The file couldn’t be read or copied. Check that this phone has free space, then try again.',
  },
};

export function getBackupFailureMessage(fault: ReportedFault): string {
  switch (fault) {
    case 'fileAccessFailed':
      return 'The backup couldn’t be written. Check that this phone has free space, then try again.';
    case 'tooManyEntries':
      return 'A backup holds at most 9,999 photos and receipts. Delete some, then try again.';
    case 'documentTooLarge':
      return 'Your log is too large for a backup. Delete some old visits, then try again.';
    default:
      return 'One of your records is damaged, so the backup wouldn’t restore. Check your latest change, then try again.';
  }
}
