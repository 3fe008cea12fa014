import { MAX_NAME_LENGTH } from '@/types/limits';

import { cleanName } from './names';

/** Returns a message for the user, or null when `name` is valid after `cleanName`. */
export function getProviderNameError(name: string): string | null {
  const { length } = cleanName(name);
  if (length === 0) return 'Enter a name.';
  return length > MAX_NAME_LENGTH ? `Use ${MAX_NAME_LENGTH} characters or fewer.` : null;
}
