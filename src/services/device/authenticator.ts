import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Authenticator } from '../authenticator';

const MAX_BLUR_INTENSITY = 1;

function applyScreenProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  }
  return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}

// Android rejects these calls while it has no activity.
export const deviceAuthenticator: Authenticator = {
  // `isEnrolledAsync` would ignore a passcode without biometrics.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: () =>
    authenticateAsync({ promptMessage: 'Unlock Evenfall' }).then(
      (result) => result.success,
      () => false,
    ),
  async setScreenProtection(isEnabled) {
    await Promise.allSettled([applyScreenProtection(isEnabled)]);
  },
};
