import type { Authenticator } from '@/services/authenticator';

export interface FakeAuthenticator extends Authenticator {
  hasPasscode: boolean;
  isAccepted: boolean;
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const fake: FakeAuthenticator = {
    hasPasscode: true,
    isAccepted: true,
    isAvailable: async () => fake.hasPasscode,
    authenticate: async () => fake.isAccepted,
  };
  return fake;
}
