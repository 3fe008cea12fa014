import { act, fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestServices } from '../createTestServices';
import { failWritesAfter } from '../failWritesAfter';
import { chooseRadio } from '../formActions';
import { AFTER_LABEL, BEFORE_LABEL, photos, treatments } from '../photoFixtures';
import { getImages, listImageUris, listTileLabels } from '../photoQueries';
import { renderApp, settleApp } from '../renderApp';
import { chooseDate, chooseOption, pressButton } from '../screenActions';

describe('the viewer', () => {
  const openViewer = () => renderApp({ url: '/photos/before', treatments, photos });

  it('retags and redates the photo', async () => {
    const { user, services } = await openViewer();

    await pressButton(user, 'Edit');
    await chooseRadio(user, 'After');
    await chooseOption(user, 'Zone', 'Glabella');
    await chooseDate(user, services, 'Date taken', '2026-11-04');
    await pressButton(user, 'Save');

    expect(screen.getByText('3 days after · Glabella')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'After' })).toBeOnTheScreen();
  });

  it('shows the next photo of the visit after a swipe', async () => {
    await openViewer();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('imageSwipe'), [{ translationX: -100 }]),
    );

    expect(screen.getByText('November 15, 2026')).toBeOnTheScreen();
  });

  it('keeps the photo and explains when deleting fails', async () => {
    const { user, services } = await openViewer();
    services.storage.setItem = () => Promise.reject(new Error('no space left on device'));

    await pressButton(user, 'Delete');
    await pressButton(user, 'Delete photo');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(services.files.privateFiles.has('images/before.jpg')).toBe(true);
  });

  it.each([
    ['Edit', 'Save'],
    ['Delete', 'Delete photo'],
  ])('does not show a failed %s on another photo', async (openLabel, confirmLabel) => {
    const { user, services } = await openViewer();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));
    await pressButton(user, openLabel);
    await pressButton(user, confirmLabel);
    await pressButton(user, 'Close');
    await chooseRadio(user, AFTER_LABEL);

    await pressButton(user, openLabel);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows an edit that fails after Close was pressed', async () => {
    const { user, services } = await openViewer();
    failWritesAfter(services, 5000);
    await pressButton(user, 'Edit');
    await pressButton(user, 'Save');
    await pressButton(user, 'Close');

    await settleApp(5000);

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  });
});

describe('the compare view', () => {
  async function openComparison() {
    const app = await renderApp({ url: '/photos', treatments, photos });
    await pressButton(app.user, 'Compare photos of Nov 1, 2026');
    return app;
  }

  it('labels each side with its date and the days since treatment', async () => {
    await openComparison();

    expect(screen.getByRole('radio', { name: `Left photo: ${BEFORE_LABEL}` })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: `Right photo: ${AFTER_LABEL}` })).toBeOnTheScreen();
  });

  it('lets a screen reader move the divider', async () => {
    await openComparison();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: '60% left photo, 40% right photo',
    });
  });

  it('has no divider side by side', async () => {
    const { user } = await openComparison();

    await chooseRadio(user, 'Side by side');

    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  it('replaces the selected side with a photo from the strip', async () => {
    const { user } = await openComparison();

    await chooseRadio(user, BEFORE_LABEL);

    expect(screen.getByRole('radio', { name: `Right photo: ${BEFORE_LABEL}` })).toBeOnTheScreen();
  });
});

describe('after the document directory moves and one file is missing', () => {
  let user;

  beforeEach(async () => {
    const services = createTestServices({ treatments, photos });
    services.files.getPrivateUri = (path) => `file:///moved/${path}`;
    services.files.privateFiles.delete('images/after.jpg');
    ({ user } = await renderApp({ services, url: '/photos' }));
    // The native view reports a file that it cannot open.
    await act(async () => getImages()[1].props.onError({ error: 'file does not exist' }));
  });

  it('loads the other photo from the new directory', () => {
    expect(listImageUris()).toEqual(['file:///moved/images/before.jpg']);
  });

  it('shows a placeholder for the missing photo', () => {
    expect(screen.getByRole('button', { name: AFTER_LABEL })).toHaveTextContent(/Image not found/);
  });

  it('deletes the missing photo and returns to the timeline', async () => {
    await pressButton(user, AFTER_LABEL);
    await pressButton(user, 'Delete');
    await pressButton(user, 'Delete photo');

    expect(listTileLabels()).toEqual([BEFORE_LABEL]);
  });
});

it.each([
  '/photos?visit=unknown',
  '/photos?zone=unknown',
  '/photos/unknown',
  '/photos/compare?left=before',
  '/photos/receipt?visit=visit',
])('shows the not-found screen for %s', async (url) => {
  await renderApp({ url, treatments, photos });

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
