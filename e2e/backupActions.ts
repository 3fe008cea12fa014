/** Presses "Restore a backup" and picks a file whose content is `bytes`. */
export async function chooseBackupFile(page, bytes) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore a backup' }).click();
  const file = { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) };
  await (await fileChooser).setFiles(file);
}
