import type { Authenticator } from '@/services/authenticator';

/** A device without a passcode cannot authenticate anyone, and must not lock its owner out. */
export async function verifyOwner(authenticator: Authenticator): Promise<boolean> {
  return (await authenticator.isAvailable()) ? authenticator.authenticate() : true;
}
