import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { buildProvider } from '../builders';
import { BEFORE_LABEL, photos, treatments } from '../photoFixtures';
import { renderApp } from '../renderApp';
import { doubleTapButton } from '../screenActions';

it.each([
  ['/', /Next to fade/],
  ['/history', /^Nov 1, 2026/],
  ['/history', 'Photos'],
  ['/settings', /^Providers/],
  ['/zone/forehead', /^Typical duration/],
  ['/photos', BEFORE_LABEL],
  ['/photos', 'Compare photos of Nov 1, 2026'],
  ['/photos', /^Visit on/],
  ['/photos', 'Add photo'],
  ['/paywall', 'Terms'],
  ['/export/csv', 'See Premium'],
  ['/settings/subscription', 'See Premium'],
  ['/settings/reminders', 'Get every reminder'],
  ['/settings/widgets', 'Unlock with Premium'],
  ['/settings/delete', 'Back up first'],
  ['/settings/providers', 'Add provider'],
  ['/settings/providers', /^Larkspur/],
])('returns to %s in one step after a double tap on %s', async (url, buttonName) => {
  await renderApp({ url, treatments, photos, providers: [buildProvider()] });
  await doubleTapButton(buttonName);

  await act(async () => router.back());

  expect(screen).toHavePathname(url);
});
