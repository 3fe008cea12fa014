import { screen } from 'expo-router/testing-library';
import { strFromU8, strToU8 } from 'fflate';

import { buildZip, readVersion1Fixture, stageBackupFile } from '../backupFiles';
import { buildDocument, buildPhoto, buildProvider, buildTreatment } from '../builders';
import { readStoredDocument } from '../createTestServices';
import { renderApp, settleApp } from '../renderApp';
import { enterText, pressButton } from '../screenActions';

const BACKUP = readVersion1Fixture('backup.zip');
const LOG = {
  providers: [buildProvider({ id: 'provider', name: 'Clinic Z9' })],
  treatments: [
    buildTreatment({
      id: 'visit',
      daysAgo: 10,
      providerId: 'provider',
      zones: [{ lotNumber: 'LOT-Z9' }],
    }),
  ],
  photos: [buildPhoto({ id: 'photo', treatmentId: 'visit' })],
};

const listVisitIds = (services) => readStoredDocument(services).treatments.map(({ id }) => id);

async function pickBackup({ user, services }, bytes) {
  stageBackupFile(services, bytes);
  await pressButton(user, /^Restore a backup/);
}

describe('Back up and restore', () => {
  const openBackupScreen = (options) => renderApp({ url: '/settings/backup', ...LOG, ...options });

  it('lets a free user save a backup, and then shows its date', async () => {
    const { user, services } = await openBackupScreen();

    await pressButton(user, 'Back up now');
    await pressButton(user, 'Save backup');

    expect(services.sharing.requests).toHaveLength(1);
    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  it('records no backup when the user cancels before saving', async () => {
    const { user } = await openBackupScreen();

    await pressButton(user, 'Back up now');
    await pressButton(user, 'Cancel');

    expect(screen.getByText('None yet')).toBeOnTheScreen();
  });

  it('deletes the backup file when the user cancels before saving', async () => {
    const { user, services } = await openBackupScreen();

    await pressButton(user, 'Back up now');
    await pressButton(user, 'Cancel');

    expect(services.files.cacheFiles.size).toBe(0);
  });

  it('keeps a shared backup file for the receiving app to read', async () => {
    const { user, services } = await openBackupScreen();

    await pressButton(user, 'Back up now');
    await pressButton(user, 'Save backup');

    expect(services.files.cacheFiles.size).toBe(1);
  });

  it('reverts the backup date when the user did not save the file', async () => {
    const { user } = await openBackupScreen();
    await pressButton(user, 'Back up now');
    await pressButton(user, 'Save backup');

    await pressButton(user, 'I didn’t save it');

    expect(screen.getByText('None yet')).toBeOnTheScreen();
  });

  it('counts the visits changed since the last backup', async () => {
    await openBackupScreen({ settings: { lastBackupAt: '2025-12-31T20:00:00.000Z' } });

    expect(screen.getByText('Dec 31, 2025')).toBeOnTheScreen();
    expect(screen.getByText('1 visit not backed up')).toBeOnTheScreen();
  });

  it('explains a full disk', async () => {
    const { user, services } = await openBackupScreen();
    jest.spyOn(services.files, 'createExportFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton(user, 'Back up now');

    expect(screen.getByText(/Check that this phone has free space/)).toBeOnTheScreen();
  });

  it('starts no backup while the picker is copying a file', async () => {
    const { user, services } = await openBackupScreen();
    jest.spyOn(services.files, 'pickFile').mockReturnValue(new Promise(() => {}));

    await pressButton(user, 'Restore a backup');

    expect(screen.getByRole('button', { name: 'Back up now' })).toBeDisabled();
  });

  it('replaces the log after a confirmation', async () => {
    const app = await openBackupScreen();

    await pickBackup(app, BACKUP);
    await pressButton(app.user, 'Replace my log');

    expect(screen.getByText('Your log is back')).toBeOnTheScreen();
    expect(listVisitIds(app.services)).toEqual(['visit-1', 'visit-2', 'visit-3']);
  });

  it('keeps the log after Cancel', async () => {
    const app = await openBackupScreen();

    await pickBackup(app, BACKUP);
    await pressButton(app.user, 'Cancel');

    expect(listVisitIds(app.services)).toEqual(['visit']);
  });

  it('deletes the picked copy after Cancel', async () => {
    const app = await openBackupScreen();

    await pickBackup(app, BACKUP);
    await pressButton(app.user, 'Cancel');

    expect(app.services.files.cacheFiles.size).toBe(0);
  });

  it('says that an image is missing before it replaces anything', async () => {
    const app = await openBackupScreen({ photos: [] });

    await pickBackup(app, buildZip({ 'evenfall.json': buildDocument(LOG) }));

    expect(screen.getByText('1 image left out')).toBeOnTheScreen();
  });

  it('names the cause of a refusal', async () => {
    await pickBackup(await openBackupScreen(), BACKUP.slice(0, 500));

    expect(screen.getByText('This file is incomplete')).toBeOnTheScreen();
  });

  it('opens the picker again after a refusal', async () => {
    const app = await openBackupScreen();
    await pickBackup(app, strToU8('%PDF-1.7'));
    app.services.files.pickedUri = app.services.files.addCacheFile('second.zip', BACKUP);

    await pressButton(app.user, 'Choose a file');

    expect(screen.getByText('Restore this backup?')).toBeOnTheScreen();
  });

  it('restores during onboarding and continues with reminders', async () => {
    const app = await renderApp({ isFreshInstall: true });

    await pickBackup(app, BACKUP);
    await pressButton(app.user, 'Restore');
    await pressButton(app.user, 'Done');
    await pressButton(app.user, 'Not now');

    expect(screen.getByText('Next to fade')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  async function openDeleteScreen(options) {
    const app = await renderApp({ url: '/settings/delete', isPremium: true, ...LOG, ...options });
    await settleApp(500);
    return app;
  }

  async function confirmDeletion({ user }) {
    await enterText(user, 'Type DELETE to confirm', 'DELETE');
    await pressButton(user, 'Delete everything');
  }

  it('stays disabled until DELETE is typed', async () => {
    const { user } = await openDeleteScreen();

    await enterText(user, 'Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('check 11: leaves the empty Home, no photo file and no notification', async () => {
    const app = await openDeleteScreen();
    const { files, notifications } = app.services;
    notifications.deliveredCount = 1;
    expect(files.privateFiles.size).toBe(2);
    expect(notifications.pending).toHaveLength(1);

    await confirmDeletion(app);
    await pressButton(app.user, 'Done');

    expect(screen.getByText('No treatments yet')).toBeOnTheScreen();
    expect(files.privateFiles.size).toBe(0);
    expect(notifications).toMatchObject({ pending: [], deliveredCount: 0 });
  });

  it('leaves Z9 in no storage value, file or snapshot', async () => {
    const app = await openDeleteScreen();
    const { files, storage, widgetSnapshot } = app.services;
    files.addCacheFile('export.csv', strToU8('Clinic Z9,LOT-Z9'));

    await confirmDeletion(app);
    await settleApp(500);

    const fileTexts = [...files.privateFiles.values(), ...files.cacheFiles.values()].map((bytes) =>
      strFromU8(bytes),
    );
    expect([...storage.values.values(), ...fileTexts].join()).not.toContain('Z9');
    expect(widgetSnapshot.lastSnapshot.upcoming).toEqual([]);
  });

  it('keeps settings, the accepted notice and the entitlement', async () => {
    const app = await openDeleteScreen({ settings: { currency: 'EUR' } });
    const { settings } = readStoredDocument(app.services);

    await confirmDeletion(app);

    expect(readStoredDocument(app.services).settings).toEqual(settings);
    expect(app.services.storage.values.get('evenfall/entitlement')).toContain('"isPremium":true');
  });

  it.each([
    ['storage', 'setItem', /nothing was deleted/],
    ['files', 'deletePrivateFile', /some files couldn’t be removed/],
  ])('reports a failure of %s.%s', async (serviceName, methodName, message) => {
    const app = await openDeleteScreen();
    jest.spyOn(app.services[serviceName], methodName).mockRejectedValue(new Error('EIO'));

    await confirmDeletion(app);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
