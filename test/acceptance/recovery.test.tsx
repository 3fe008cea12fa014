import { screen } from 'expo-router/testing-library';
import { strToU8 } from 'fflate';

import { DOCUMENT_KEY } from '@/state/storageKeys';

import { readVersion1Fixture, stageBackupFile } from '../backupFiles';
import { buildTreatment } from '../builders';
import { createTestServices } from '../createTestServices';
import { renderApp } from '../renderApp';
import { doubleTapButton, pressButton } from '../screenActions';

const BACKUP = readVersion1Fixture('backup.zip');
const LOG = { treatments: [buildTreatment({ daysAgo: 10 })] };

describe('the recovery screen', () => {
  function launchWithValue(value, { hasRecoveryCopy = true } = {}) {
    const services = createTestServices(LOG);
    const json = services.storage.values.get(DOCUMENT_KEY);
    if (hasRecoveryCopy) services.files.privateFiles.set('recovery.json', strToU8(json));
    services.storage.values.set(DOCUMENT_KEY, value);
    return renderApp({ services });
  }

  it('opens the log when Retry succeeds', async () => {
    const services = createTestServices(LOG);
    jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    const { user } = await renderApp({ services });

    await pressButton(user, 'Retry');

    expect(screen.getByText('Next to fade')).toBeOnTheScreen();
  });

  it('opens the log from the recovery copy', async () => {
    const { user } = await launchWithValue('{"damaged');

    await pressButton(user, /^Use the recovery copy/);
    await pressButton(user, 'Use this copy');

    expect(screen.getByText('Next to fade')).toBeOnTheScreen();
  });

  it('offers no recovery copy when there is none', async () => {
    await launchWithValue('{"damaged', { hasRecoveryCopy: false });

    expect(screen.queryByText('Use the recovery copy')).toBeNull();
  });

  it('opens the log from a backup file', async () => {
    const app = await launchWithValue('{"damaged');

    stageBackupFile(app.services, BACKUP);
    await pressButton(app.user, /^Restore a backup/);
    await pressButton(app.user, 'Replace my log');
    await pressButton(app.user, 'Done');

    expect(screen.getByText('Next to fade')).toBeOnTheScreen();
  });

  it('starts fresh after a confirmation', async () => {
    const { user } = await launchWithValue('{"damaged');

    await pressButton(user, 'Start fresh');
    await pressButton(user, 'Delete and start fresh');

    expect(screen.getByText('No treatments yet')).toBeOnTheScreen();
  });

  it.each(['Use the recovery copy', 'Restore a backup', 'Save the unreadable data', 'Start fresh'])(
    'refuses "%s" without authentication',
    async (optionName) => {
      const { user, services } = await launchWithValue('{"damaged');
      services.authenticator.isAccepted = false;
      stageBackupFile(services, BACKUP);

      await pressButton(user, new RegExp(`^${optionName}`));

      expect(screen.getByText(/need your face, fingerprint or passcode/)).toBeOnTheScreen();
      expect(screen.queryByText('Cancel')).toBeNull();
      expect(services.sharing.requests).toEqual([]);
    },
  );

  it('does not lock out a device without a passcode', async () => {
    const { user, services } = await launchWithValue('{"damaged');
    Object.assign(services.authenticator, { hasPasscode: false, isAccepted: false });

    await pressButton(user, /^Save the unreadable data/);

    expect(services.sharing.requests).toHaveLength(1);
  });

  it('shares the unreadable data once after a double tap', async () => {
    const { services } = await launchWithValue('{"damaged');

    await doubleTapButton(/^Save the unreadable data/);

    expect(services.sharing.requests).toHaveLength(1);
  });

  it('offers nothing that would overwrite a newer schema', async () => {
    await launchWithValue('{"schemaVersion":2}');

    expect(screen.getByText('Update the app')).toBeOnTheScreen();
    expect(screen.getAllByRole('button')).toHaveLength(1);
  });
});
