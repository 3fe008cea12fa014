import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceAuthenticator } from './authenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const [enableProtection, disableProtection] = Platform.select({
  ios: [
    ScreenCapture.enableAppSwitcherProtectionAsync,
    ScreenCapture.disableAppSwitcherProtectionAsync,
  ],
  android: [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync],
});

beforeEach(() => jest.clearAllMocks());

it.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('at security level %s reports availability %p', async (levelName, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);

  expect(await deviceAuthenticator.isAvailable()).toBe(expected);
});

it('prompts without disabling the passcode fallback', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await deviceAuthenticator.authenticate()).toBe(true);
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock Evenfall' });
});

it('does not authenticate after a cancelled prompt', async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await deviceAuthenticator.authenticate()).toBe(false);
});

it('does not authenticate when the prompt rejects', async () => {
  authenticateAsync.mockRejectedValue(new Error('the activity is no longer available'));

  expect(await deviceAuthenticator.authenticate()).toBe(false);
});

it('enables the platform’s screen protection', async () => {
  await deviceAuthenticator.setScreenProtection(true);

  expect(enableProtection).toHaveBeenCalledTimes(1);
});

it('disables the platform’s screen protection', async () => {
  await deviceAuthenticator.setScreenProtection(false);

  expect(disableProtection).toHaveBeenCalledTimes(1);
});
