import { strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';

import { pressButton } from '../actions';
import { chooseBackupFile } from '../backupActions';

const BACKUP = readFileSync('test/fixtures/version1/backup.zip');
const BACKUP_SCREEN = { scenario: 'premium', path: '/settings/backup' };
const DELETE_SCREEN = { scenario: 'premium', path: '/settings/delete' };

const waitForHeading = (page, name) => page.getByRole('heading', { name }).waitFor();

async function openBackup(page, bytes, heading = 'Restore this backup?') {
  await chooseBackupFile(page, bytes);
  await waitForHeading(page, heading);
}

async function restoreBackup(page) {
  await openBackup(page, BACKUP);
  await pressButton(page, 'Replace my log');
  await waitForHeading(page, 'Your log is back');
}

async function createBackup(page) {
  await pressButton(page, 'Back up now');
  await waitForHeading(page, 'Ready to save');
}

async function deleteAllData(page) {
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete everything');
}

async function truncateDocument({ storage, files }) {
  const json = await storage.getItem('evenfall/document');
  await files.writePrivateFile('recovery.json', new TextEncoder().encode(json));
  await storage.setItem('evenfall/document', json.slice(0, 100));
}

const RECOVERY_SCREEN = { scenario: 'premium', configure: truncateDocument };
const pressRow = (page, name) => page.getByRole('button', { name }).click();

export const screens = [
  { name: 'backup', ...BACKUP_SCREEN },
  { name: 'backup-empty', ...BACKUP_SCREEN, scenario: 'empty' },
  { name: 'backup-stress', ...BACKUP_SCREEN, scenario: 'stress' },
  {
    name: 'backup-progress',
    ...BACKUP_SCREEN,
    async prepare(page) {
      await restoreBackup(page);
      await pressButton(page, 'Done');
      await page.evaluate(() => {
        const { files } = globalThis.devServices;
        let readCount = 0;
        files.readPrivateFile = async () =>
          ++readCount > 1 ? new Promise(() => {}) : new Uint8Array(1);
      });
      await pressButton(page, 'Back up now');
      await page.getByText(/^1 of 3/).waitFor();
    },
  },
  { name: 'backup-ready', ...BACKUP_SCREEN, prepare: createBackup },
  {
    name: 'backup-saved',
    ...BACKUP_SCREEN,
    async prepare(page) {
      await createBackup(page);
      await pressButton(page, 'Save backup');
      await page.getByText('Today').waitFor();
    },
  },
  {
    name: 'backup-failed',
    ...BACKUP_SCREEN,
    configure: ({ files }) => {
      files.createExportFile = () => Promise.reject(new Error('ENOSPC'));
    },
    async prepare(page) {
      await pressButton(page, 'Back up now');
      await page.getByText('Couldn’t back up').waitFor();
    },
  },
  { name: 'restore-confirm', ...BACKUP_SCREEN, prepare: (page) => openBackup(page, BACKUP) },
  {
    name: 'restore-missing-image',
    ...BACKUP_SCREEN,
    prepare: (page) =>
      openBackup(
        page,
        zipSync(unzipSync(BACKUP, { filter: ({ name }) => !name.includes('after') })),
      ),
  },
  {
    name: 'restore-done',
    ...BACKUP_SCREEN,
    prepare: restoreBackup,
  },
  {
    name: 'restore-other-file',
    ...BACKUP_SCREEN,
    prepare: (page) => openBackup(page, strToU8('%PDF-1.7'), 'Not an Evenfall backup'),
  },
  {
    name: 'restore-truncated',
    ...BACKUP_SCREEN,
    prepare: (page) => openBackup(page, BACKUP.subarray(0, 500), 'This file is incomplete'),
  },
  { name: 'restore-onboarding', prepare: (page) => openBackup(page, BACKUP) },
  { name: 'delete-all', ...DELETE_SCREEN },
  {
    name: 'delete-all-failed',
    ...DELETE_SCREEN,
    configure: ({ storage }) => {
      storage.setItem = () => Promise.reject(new Error('ENOSPC'));
    },
    prepare: deleteAllData,
  },
  {
    name: 'delete-all-done',
    ...DELETE_SCREEN,
    async prepare(page) {
      await deleteAllData(page);
      await waitForHeading(page, 'Your log is deleted');
    },
  },
  { name: 'recovery', ...RECOVERY_SCREEN },
  { name: 'recovery-retried', ...RECOVERY_SCREEN, prepare: (page) => pressButton(page, 'Retry') },
  {
    name: 'recovery-copy',
    ...RECOVERY_SCREEN,
    prepare: (page) => pressRow(page, 'Use the recovery copy'),
  },
  {
    name: 'recovery-fresh-start',
    ...RECOVERY_SCREEN,
    prepare: (page) => pressRow(page, 'Start fresh'),
  },
  {
    name: 'recovery-locked',
    ...RECOVERY_SCREEN,
    async prepare(page) {
      await page.evaluate(() => (globalThis.devServices.authenticator.isAccepted = false));
      await pressRow(page, 'Start fresh');
    },
  },
  {
    name: 'recovery-newer-schema',
    configure: ({ storage }) => storage.setItem('evenfall/document', '{"schemaVersion":2}'),
  },
];
