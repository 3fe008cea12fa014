import { openApp, pressButton } from '../actions';
import { expect, test } from '../fixtures';

test('a free user at the cap buys Premium and lands in the form', async ({ page }) => {
  await openApp(page, { scenario: 'capped' });

  await pressButton(page, 'Log treatment');
  await expect(page.getByText('You’ve used your 3 free treatments')).toBeVisible();
  await pressButton(page, 'Start free trial');

  await expect(page.getByRole('heading', { name: 'Log treatment' })).toBeVisible();
  await expect(page).toHaveURL(/\/log$/);
});

test('the Paywall shows both prices, Buy, Restore and Close at 390×844', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await openApp(page, { scenario: 'capped', path: '/paywall' });

  for (const price of ['$29.99', '$4.99']) {
    await expect(page.getByText(price, { exact: true })).toBeInViewport({ ratio: 1 });
  }
  for (const name of ['Start free trial', 'Restore', 'Close', 'Terms', 'Privacy']) {
    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  }
});

test('the dev menu approves a pending purchase', async ({ page }) => {
  await page.goto('/paywall?scenario=capped&next=/settings/subscription');
  await pressButton(page, 'Dev menu');
  await page.getByRole('radio', { name: 'Billing' }).click();
  await page.getByRole('radio', { name: 'Pending' }).click();
  await pressButton(page, 'Close');
  await pressButton(page, 'Start free trial');
  await expect(page.getByText(/waiting for approval/)).toBeVisible();

  await pressButton(page, 'Dev menu');
  await pressButton(page, 'Grant a year');

  await expect(page.getByText('Every feature is unlocked')).toBeVisible();
});
