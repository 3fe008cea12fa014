import type { Authenticator } from '@/services/authenticator';

export interface FakeAuthenticator extends Authenticator {
  hasPasscode: boolean;
  isAccepted: boolean;
  promptCount: number;
  isScreenProtected: boolean;
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const fake: FakeAuthenticator = {
    hasPasscode: true,
    isAccepted: true,
    promptCount: 0,
    isScreenProtected: false,
    isAvailable: async () => fake.hasPasscode,
    async authenticate() {
      fake.promptCount += 1;
      return fake.hasPasscode && fake.isAccepted;
    },
    async setScreenProtection(isEnabled) {
      fake.isScreenProtected = isEnabled;
    },
  };
  return fake;
}
