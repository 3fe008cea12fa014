import * as v from 'valibot';

import { createProviderInputSchema, type ProviderInput } from '@/engine/providers';

import { commitChange, type CommitThunk } from './commit';
import { documentActions } from './documentSlice';

/** Creates the provider unless one with `id` exists. */
export function saveProvider(id: string, input: ProviderInput): CommitThunk {
  return commitChange(({ document: { providers }, clock }) => {
    const result = v.safeParse(createProviderInputSchema(providers, id), input);
    if (!result.success) return 'invalidInput';
    const createdAt = providers.find((provider) => provider.id === id)?.createdAt ?? clock.now;
    return documentActions.providerSaved({ id, ...result.output, createdAt });
  });
}

/** The provider's visits are kept and reassigned to "Unspecified". */
export function deleteProvider(id: string): CommitThunk {
  return commitChange(() => documentActions.providerDeleted(id));
}
