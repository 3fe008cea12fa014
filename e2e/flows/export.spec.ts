import { readFile } from 'node:fs/promises';

import { PAGE_MARGIN_POINTS } from '../../src/services/printer';
import { openApp, pressButton } from '../actions';
import { expect, test } from '../fixtures';

async function downloadExport(page, format, scenario) {
  await openApp(page, { scenario, path: `/export/${format.toLowerCase()}` });
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, `Share ${format}`);
  const download = await downloadEvent;
  return {
    fileName: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

async function countPrintedPages(page, html, format) {
  const margin = `${PAGE_MARGIN_POINTS / 72}in`;
  await page.goto('about:blank');
  await page.setContent(html);
  const pdf = await page.pdf({
    format,
    margin: { top: margin, right: margin, bottom: margin, left: margin },
  });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

for (const paperSize of ['A4', 'Letter']) {
  test(`the summary of 50 visits in 10 zones is one ${paperSize} page`, async ({ page }) => {
    const { text } = await downloadExport(page, 'PDF', 'premium');

    expect(await countPrintedPages(page, text, paperSize)).toBe(1);
  });
}

test('long names and lot numbers stay inside their table cells', async ({ page }) => {
  const { text } = await downloadExport(page, 'PDF', 'stress');
  await page.goto('about:blank');
  await page.setViewportSize({ width: 697, height: 1026 });
  await page.setContent(text);

  const overflowingTexts = await page
    .locator('td')
    .evaluateAll((cells) =>
      cells.filter((cell) => cell.scrollWidth > cell.clientWidth).map((cell) => cell.textContent),
    );

  await expect(page.getByText('LOT-0123456789').first()).toBeVisible();
  expect(overflowingTexts).toEqual([]);
});

test('sharing the CSV downloads a dated file', async ({ page }) => {
  const { fileName, text } = await downloadExport(page, 'CSV', 'premium');

  expect(fileName).toBe('Evenfall-treatments-2027-01-10.csv');
  expect(text).toMatch(/^\uFEFFdate,provider,zone,/);
});
