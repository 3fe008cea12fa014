import { screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { buildTreatment } from '../builders';
import { createTestServices, readStoredDocument } from '../createTestServices';
import { changeAppState, renderApp } from '../renderApp';
import { enterText, pressButton, toggleSwitch } from '../screenActions';

const LAUNCH_TIME_MS = Date.parse('2027-01-10T12:00:00Z');
const LOCKED_TEXT = 'Your log is locked';

function launchApp({ url = '/history', appLockEnabled = true, ...authenticatorFields } = {}) {
  const services = createTestServices({
    now: new Date(LAUNCH_TIME_MS).toISOString(),
    isPremium: true,
    treatments: [buildTreatment()],
    settings: { appLockEnabled },
  });
  Object.assign(services.authenticator, authenticatorFields);
  return renderApp({ services, url });
}

/** Returns to the foreground after `elapsedSeconds`, and refuses the prompt if there is one. */
async function resumeAppAfter(services, elapsedSeconds, status = 'background') {
  services.authenticator.isAccepted = false;
  await changeAppState(status);
  services.system.setNow(LAUNCH_TIME_MS + elapsedSeconds * 1000);
  await changeAppState('active');
}

const queryHistory = (options) => screen.queryByRole('heading', { name: 'History', ...options });
const isLockStored = (services) => readStoredDocument(services).settings.appLockEnabled;

describe('at launch', () => {
  it('mounts no route for a deep link before the first unlock', async () => {
    await launchApp({ isAccepted: false });

    expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
    expect(queryHistory({ includeHiddenElements: true })).toBeNull();
  });

  it('opens the deep link after a successful prompt', async () => {
    await launchApp();

    expect(queryHistory()).toBeOnTheScreen();
  });

  it('prompts again on Unlock', async () => {
    const { user, services } = await launchApp({ isAccepted: false });
    services.authenticator.isAccepted = true;

    await pressButton(user, 'Unlock');

    expect(queryHistory()).toBeOnTheScreen();
  });

  it('does not prompt again when a refused prompt returns to the foreground', async () => {
    const { services } = await launchApp({ isAccepted: false });

    await resumeAppAfter(services, 1);

    expect(services.authenticator.promptCount).toBe(1);
  });

  it('opens on a device that no longer has a passcode', async () => {
    await launchApp({ hasPasscode: false });

    expect(queryHistory()).toBeOnTheScreen();
  });

  it('handles the back button on Android only', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();

    await launchApp({ isAccepted: false });

    const results = addListener.mock.calls.map(([, handleBack]) => handleBack());
    expect(results).toEqual(Platform.select({ android: [true], ios: [] }));
  });
});

describe('on return to the foreground', () => {
  it('stays unlocked after 59 seconds', async () => {
    const { services } = await launchApp();

    await resumeAppAfter(services, 59);

    expect(queryHistory()).toBeOnTheScreen();
  });

  it('locks after 60 seconds and hides the routes from screen readers', async () => {
    const { services } = await launchApp();

    await resumeAppAfter(services, 60);

    expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
    expect(queryHistory()).toBeNull();
  });

  it('locks when the clock moved backwards', async () => {
    const { services } = await launchApp();

    await resumeAppAfter(services, -3600);

    expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
  });

  it('does not count time under a system prompt', async () => {
    const { services } = await launchApp();

    await resumeAppAfter(services, 600, 'inactive');

    expect(queryHistory()).toBeOnTheScreen();
  });

  it('does not lock again after a slow passcode entry in another activity', async () => {
    const { user, services } = await launchApp({ isAccepted: false });
    await changeAppState('background');
    services.system.setNow(LAUNCH_TIME_MS + 90_000);
    services.authenticator.isAccepted = true;
    await pressButton(user, 'Unlock');
    services.authenticator.isAccepted = false;

    await changeAppState('active');

    expect(queryHistory()).toBeOnTheScreen();
  });

  it('locks 60 seconds after an unlock that completed in the background', async () => {
    const { user, services } = await launchApp({ isAccepted: false });
    await changeAppState('background');
    services.authenticator.isAccepted = true;
    await pressButton(user, 'Unlock');
    services.authenticator.isAccepted = false;
    services.system.setNow(LAUNCH_TIME_MS + 60_000);

    await changeAppState('active');

    expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
  });

  it('never locks while app lock is off', async () => {
    const { services } = await launchApp({ appLockEnabled: false });

    await resumeAppAfter(services, 600);

    expect(queryHistory()).toBeOnTheScreen();
  });
});

it('keeps the log form’s draft across a lock', async () => {
  const { user, services } = await launchApp({ url: '/log' });
  await enterText(user, 'Notes', 'Lighter on the brows');
  await resumeAppAfter(services, 60);
  services.authenticator.isAccepted = true;

  await pressButton(user, 'Unlock');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Lighter on the brows');
});

describe('a sheet that is open when the app locks', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ url: '/photos' });
    await pressButton(app.user, 'Add photo');
    await app.user.press(screen.getByRole('radio', { name: 'After' }));
    await resumeAppAfter(app.services, 60);
  });

  it('leaves the screen', () => {
    expect(screen.queryByText('Add a photo', { includeHiddenElements: true })).toBeNull();
  });

  it('returns with its draft after unlocking', async () => {
    app.services.authenticator.isAccepted = true;

    await pressButton(app.user, 'Unlock');

    expect(screen.getByRole('radio', { name: 'After' })).toBeChecked();
  });
});

describe('in the app switcher', () => {
  it('shows the cover while app lock is on', async () => {
    await launchApp();

    await changeAppState('inactive');

    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'Evenfall',
    ]);
  });

  it('shows the screen while app lock is off', async () => {
    await launchApp({ appLockEnabled: false });

    await changeAppState('inactive');

    expect(queryHistory()).toBeOnTheScreen();
  });
});

describe('the App lock screen', () => {
  const openSettings = (options) => launchApp({ url: '/settings/app-lock', ...options });

  it('turns the lock and screen protection on after a successful prompt', async () => {
    const { services } = await openSettings({ appLockEnabled: false });

    await toggleSwitch('Lock Evenfall');

    expect(isLockStored(services)).toBe(true);
    expect(services.authenticator).toMatchObject({ promptCount: 1, isScreenProtected: true });
  });

  it('turns screen protection off with the lock', async () => {
    const { services } = await openSettings();

    await toggleSwitch('Lock Evenfall');

    expect(services.authenticator.isScreenProtected).toBe(false);
  });

  it('keeps the lock on after a refused prompt', async () => {
    const { services } = await openSettings();
    services.authenticator.isAccepted = false;

    await toggleSwitch('Lock Evenfall');

    expect(isLockStored(services)).toBe(true);
    expect(screen.getByRole('alert')).toHaveTextContent(/app lock is still on/);
  });

  it('cannot turn the lock on without a passcode', async () => {
    const { services } = await openSettings({ appLockEnabled: false, hasPasscode: false });

    await toggleSwitch('Lock Evenfall');

    expect(isLockStored(services)).toBe(false);
    expect(screen.getByText('This phone has no passcode')).toBeOnTheScreen();
  });

  it('notices a passcode that was set while the app was in the background', async () => {
    const { services } = await openSettings({ appLockEnabled: false, hasPasscode: false });
    services.authenticator.hasPasscode = true;

    await resumeAppAfter(services, 30);

    expect(screen.queryByText('This phone has no passcode')).toBeNull();
  });
});
