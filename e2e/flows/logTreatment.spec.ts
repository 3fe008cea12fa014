import { openApp, pressButton, tapZone } from '../actions';
import { expect, test } from '../fixtures';
import { fillRow } from '../formActions';

test('a new user logs a visit on the face map and finds it after a reload', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'I understand');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Log treatment');
  await tapZone(page, 'forehead');
  await tapZone(page, 'glabella');
  await fillRow(page, 'Forehead', { product: 'Botox', amount: '20', price: '240' });
  await fillRow(page, 'Glabella', { amount: '20', price: '260' });
  await pressButton(page, 'Save');
  await expect(page.getByText('1 brand')).toBeVisible();

  await page.reload();

  await expect(page.getByText('$500', { exact: true }).last()).toBeVisible();
  await expect(page.getByText('40 units')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Fresh.*90 days left/ })).toHaveCount(2);
});

test('Save scrolls to the first field with an error', async ({ page }) => {
  await openApp(page, { scenario: 'empty', path: '/log' });
  await tapZone(page, 'forehead');

  await pressButton(page, 'Save');

  await expect(page.getByText('Choose a product.')).toBeInViewport();
});
