import { screen } from 'expo-router/testing-library';

import { buildProvider, buildTreatment } from '../builders';
import { failWritesAfter } from '../failWritesAfter';
import { renderApp, settleApp } from '../renderApp';
import { pressButton } from '../screenActions';

const WRITE_DURATION_MS = 5000;

describe.each([
  ['/visit/visit', 'Delete visit', 'Delete'],
  ['/settings/provider?id=larkspur', 'Delete provider', 'Delete'],
  ['/zone/forehead', 'It has worn off', 'Mark as worn off'],
])('on %s, a failed "%s"', (url, openLabel, confirmLabel) => {
  async function startFailingWrite() {
    const { user, services } = await renderApp({
      url,
      treatments: [buildTreatment({ id: 'visit' })],
      providers: [buildProvider({ id: 'larkspur' })],
    });
    failWritesAfter(services, WRITE_DURATION_MS);
    await pressButton(user, openLabel);
    await pressButton(user, confirmLabel);
    return user;
  }

  it('is shown although Cancel was pressed during the write', async () => {
    const user = await startFailingWrite();

    await pressButton(user, 'Cancel');
    await settleApp(WRITE_DURATION_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  });

  it('is not shown when the confirmation opens again', async () => {
    const user = await startFailingWrite();
    await settleApp(WRITE_DURATION_MS);
    await pressButton(user, 'Cancel');

    await pressButton(user, openLabel);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
