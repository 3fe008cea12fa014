import type { Provider } from '@/types/records';

import { cleanName, findByName } from '../names';
import type { VisitDraft } from './draft';

export interface ProviderContext {
  providers: readonly Provider[];
  createId(): string;
}

/** Selects the provider whose name or clinic is `name`, or adds a new one to the draft. */
export function chooseProviderByName(
  draft: VisitDraft,
  name: string,
  { providers, createId }: ProviderContext,
): VisitDraft {
  // Several providers can share a clinic, so the selected one is tried first.
  const selectedProviders = providers.filter(({ id }) => id === draft.providerId);
  const knownProvider =
    findByName([...providers, ...draft.newProviders], name, (provider) => provider.name) ??
    findByName([...selectedProviders, ...providers], name, (provider) => provider.clinic ?? '');
  if (knownProvider) return { ...draft, providerId: knownProvider.id };
  const provider = { id: createId(), name: cleanName(name) };
  return { ...draft, providerId: provider.id, newProviders: [...draft.newProviders, provider] };
}
