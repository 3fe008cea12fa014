import * as v from 'valibot';

import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/types/limits';
import type { Provider } from '@/types/records';

import { cleanName, findByName } from './names';

export type ProviderInput = Record<'name' | 'clinic' | 'notes', string>;

type ProviderFields = Pick<Provider, 'name' | 'clinic' | 'notes'>;

const NAME_LENGTH_MESSAGE = `Use ${MAX_NAME_LENGTH} characters or fewer.`;

const nameInputSchema = v.pipe(
  v.string(),
  v.transform(cleanName),
  v.nonEmpty('Enter a name.'),
  v.maxLength(MAX_NAME_LENGTH, NAME_LENGTH_MESSAGE),
);

const toOptionalText = (text: string): string | null => (text === '' ? null : text);

/** Returns a message for the user, or null when `name` is valid after `cleanName`. */
export function getProviderNameError(name: string): string | null {
  return v.safeParse(nameInputSchema, name).issues?.[0].message ?? null;
}

/** Validates the form of the provider `providerId`, whose name must differ from all others. */
export function createProviderInputSchema(
  providers: readonly Provider[],
  providerId: string,
): v.GenericSchema<ProviderInput, ProviderFields> {
  const otherProviders = providers.filter(({ id }) => id !== providerId);
  return v.object({
    name: v.pipe(
      nameInputSchema,
      v.check(
        (name) => !findByName(otherProviders, name, (provider) => provider.name),
        'You already have a provider with this name.',
      ),
    ),
    clinic: v.pipe(
      v.string(),
      v.transform(cleanName),
      v.maxLength(MAX_NAME_LENGTH, NAME_LENGTH_MESSAGE),
      v.transform(toOptionalText),
    ),
    notes: v.pipe(
      v.string(),
      v.trim(),
      v.maxLength(MAX_NOTES_LENGTH, `Use ${MAX_NOTES_LENGTH} characters or fewer.`),
      v.transform(toOptionalText),
    ),
  });
}

/** Returns the first message of each invalid field, by field name. */
export function validateProviderInput(
  input: ProviderInput,
  providers: readonly Provider[],
  providerId: string,
): Map<string, string> {
  const schema = createProviderInputSchema(providers, providerId);
  const { issues = [] } = v.safeParse(schema, input, { abortPipeEarly: true });
  return new Map(issues.map((issue) => [v.getDotPath(issue) ?? 'name', issue.message]));
}
