import { openApp, pressButton } from '../actions';
import { expect, test } from '../fixtures';

function listPendingDates(page) {
  return page.evaluate(() => globalThis.devServices.notifications.pending.map(({ date }) => date));
}

test('opens the zone of the notification that launched the app', async ({ page }) => {
  await openApp(page, {
    scenario: 'free',
    configure: ({ notifications }) => notifications.tap('glabella'),
  });

  await expect(page.getByRole('heading', { name: 'Glabella' })).toBeVisible();
});

test('moves the notification when the lead slider is dragged to 0', async ({ page }) => {
  await openApp(page, { scenario: 'free', path: '/settings/reminders' });
  const slider = page.getByTestId('dayCountSlider');
  // The slider has no width until its container has been measured.
  await slider.waitFor();
  const { x, y, width, height } = await slider.boundingBox();

  await page.mouse.move(x + width / 4, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x - 10, y + height / 2, { steps: 5 });
  await page.mouse.up();

  await expect.poll(() => listPendingDates(page)).toEqual(['2027-01-30']);
});

test('moves the notification when a duration is changed', async ({ page }) => {
  await openApp(page, { scenario: 'free', path: '/settings/durations?zone=forehead' });

  await page.getByLabel('Duration in days').fill('88');
  await pressButton(page, 'Save');

  await expect.poll(() => listPendingDates(page)).toEqual(['2027-01-14']);
});
