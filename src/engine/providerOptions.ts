import type { Provider } from '@/types/records';

import { compareNames } from './names';
import { UNSPECIFIED_PROVIDER_NAME } from './visits';

/** Stands for `providerId: null` in a picker, whose values are strings. */
export const UNSPECIFIED_PROVIDER_ID = 'unspecified';

/** Alphabetical, with "Unspecified" last. */
export function listProviderOptions(
  providers: readonly Pick<Provider, 'id' | 'name'>[],
): { value: string; label: string }[] {
  return providers
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((first, second) => compareNames(first.label, second.label))
    .concat({ value: UNSPECIFIED_PROVIDER_ID, label: UNSPECIFIED_PROVIDER_NAME });
}
