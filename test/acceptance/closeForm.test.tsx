import { screen } from 'expo-router/testing-library';

import { renderApp } from '../renderApp';
import { doubleTapButton, enterText, pressButton } from '../screenActions';

async function closeChangedForm() {
  const { user } = await renderApp({ url: '/log' });
  await enterText(user, 'Notes', 'Slight bruise');
  await pressButton(user, 'Close');
  return user;
}

it('leaves an unchanged form at once', async () => {
  const { user } = await renderApp({ url: '/log' });

  await pressButton(user, 'Close');

  expect(screen).toHavePathname('/');
});

it('keeps a changed form after "Keep editing"', async () => {
  const user = await closeChangedForm();

  await pressButton(user, 'Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Slight bruise');
});

it('leaves a changed form after "Discard"', async () => {
  const user = await closeChangedForm();

  await pressButton(user, 'Discard');

  expect(screen).toHavePathname('/');
});

it('has only one form to close after a double tap on Log treatment', async () => {
  const { user } = await renderApp();
  await doubleTapButton('Log treatment');

  await pressButton(user, 'Close');

  expect(screen).toHavePathname('/');
});
