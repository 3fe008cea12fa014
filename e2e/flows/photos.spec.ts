import { openApp, pressButton } from '../actions';
import { expect, test } from '../fixtures';

test('a photo from the library appears in the timeline', async ({ page }) => {
  await openApp(page, { scenario: 'premium', path: '/photos' });

  await pressButton(page, 'Add photo');
  await pressButton(page, 'Choose from library');

  const tile = page.getByRole('button', { name: /^After photo, Jan 10, 2027, 28 days after/ });
  await expect(tile.locator('img')).toHaveJSProperty('naturalWidth', 640);
});

test('dragging moves the divider of the compare view', async ({ page }) => {
  await openApp(page, { scenario: 'premium', path: '/photos' });
  await pressButton(page, 'Compare photos of Dec 13, 2026');
  const slider = page.getByRole('slider');
  const { x, y, width, height } = await slider.boundingBox();

  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 4, y + height / 2, { steps: 5 });
  await page.mouse.up();

  await expect(slider).toHaveAttribute('aria-valuenow', '25');
});

test('the photo strip scrolls to keep the selected thumbnail centred', async ({ page }) => {
  await openApp(page, { scenario: 'premium', path: '/photos' });
  await pressButton(page, 'Compare photos of Dec 13, 2026');
  const thumbnails = page.getByRole('radiogroup').last().getByRole('radio');

  await thumbnails.nth(5).click();

  await expect(thumbnails.nth(7)).toBeInViewport({ ratio: 1 });
});

test('a double tap zooms the photo in the viewer', async ({ page }) => {
  await openApp(page, { scenario: 'premium', path: '/photos' });
  await page.getByRole('button', { name: /^Before photo, Dec 13, 2026/ }).click();
  const image = page.getByRole('img', { name: /^Before photo, Dec 13, 2026/ });
  await image.hover();
  const { width } = await image.boundingBox();

  await image.dblclick();

  await expect.poll(async () => (await image.boundingBox()).width / width).toBeCloseTo(2.5);
});
