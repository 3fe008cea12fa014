import { readFileSync } from 'node:fs';

import { openApp, pressButton } from '../actions';
import { chooseBackupFile } from '../backupActions';
import { expect, test } from '../fixtures';

const BACKUP = readFileSync('test/fixtures/version1/backup.zip');

test('a downloaded backup restores on a fresh install', async ({ page }) => {
  await openApp(page, { scenario: 'premium', path: '/settings/backup' });
  await pressButton(page, 'Back up now');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save backup');
  const bytes = readFileSync(await (await download).path());

  await openApp(page);
  await chooseBackupFile(page, bytes);
  await pressButton(page, 'Restore');

  await expect(page.getByRole('heading', { name: 'Your log is back' })).toBeVisible();
  await expect(page.getByLabel('50 visits')).toBeVisible();
});

test('restored images survive a reload of the preview', async ({ page }) => {
  await openApp(page);
  await chooseBackupFile(page, BACKUP);
  await pressButton(page, 'Restore');
  await pressButton(page, 'Done');

  await openApp(page);

  const paths = await page.evaluate(() => globalThis.devServices.files.listPrivateFiles());
  expect(paths).toEqual(expect.arrayContaining(['images/after.jpg', 'images/before.jpg']));
});
