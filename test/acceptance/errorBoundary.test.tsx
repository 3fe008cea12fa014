import { screen } from 'expo-router/testing-library';

import { renderApp } from '../renderApp';
import { pressButton } from '../screenActions';

let mockShouldThrow = true;

jest.mock('@/components/home/HomeHero', () => ({
  HomeHero() {
    if (mockShouldThrow) throw new Error('simulated render failure');
    return null;
  },
}));

it('offers a retry after a screen fails to render', async () => {
  // React logs the caught error.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { user } = await renderApp();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  mockShouldThrow = false;

  await pressButton(user, 'Try again');

  expect(screen.getByText('No treatments yet')).toBeOnTheScreen();
});
