import { screen } from 'expo-router/testing-library';

import { readStoredDocument } from '../createTestServices';
import { relaunchApp, renderApp } from '../renderApp';
import { pressButton } from '../screenActions';

async function acceptNotice() {
  const app = await renderApp({ isFreshInstall: true, now: '2027-01-10T20:00:00Z' });
  jest.spyOn(app.services.notifications, 'requestPermission');
  await pressButton(app.user, 'I understand');
  return app;
}

it('stores disclaimerAcceptedAt when the notice is accepted', async () => {
  const { services } = await acceptNotice();

  expect(readStoredDocument(services).settings.disclaimerAcceptedAt).toBe(
    '2027-01-10T20:00:00.000Z',
  );
});

it('requests notification permission when the user allows it', async () => {
  const { user, services } = await acceptNotice();

  await pressButton(user, 'Allow notifications');

  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('requests no permission after "Not now"', async () => {
  const { user, services } = await acceptNotice();

  await pressButton(user, 'Not now');

  expect(services.notifications.requestPermission).not.toHaveBeenCalled();
});

it('skips onboarding at the next launch', async () => {
  const { services } = await acceptNotice();

  await relaunchApp(services);

  expect(screen.getByText('No treatments yet')).toBeOnTheScreen();
});

it('shows the notice before a deep link', async () => {
  await renderApp({ isFreshInstall: true, url: '/log' });

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

it.each([
  ['Home', 'No treatments yet'],
  ['History', 'No visits yet'],
])('check 1: shows the empty state of %s after onboarding', async (tabName, message) => {
  const { user } = await acceptNotice();
  await pressButton(user, 'Not now');

  await user.press(screen.getByRole('tab', { name: tabName }));

  expect(screen.getByText(message)).toBeOnTheScreen();
});
