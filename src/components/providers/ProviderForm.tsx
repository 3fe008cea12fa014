import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';

import { useCommit } from '@/components/commit/useCommit';
import { createResolver } from '@/components/hooks/createResolver';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FieldError } from '@/components/ui/FieldFrame';
import { StackHeader } from '@/components/ui/Header';
import { navigateBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { validateProviderInput, type ProviderInput } from '@/engine/providers';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/state/hooks';
import { saveProvider } from '@/state/providerThunks';
import { selectProviders } from '@/state/selectors';
import type { Provider } from '@/types/records';

import { DeleteProviderRow } from './DeleteProviderRow';

interface ProviderFieldProps extends ComponentProps<typeof TextField> {
  control: Control<ProviderInput>;
  name: keyof ProviderInput;
}

function ProviderField({ control, name, ...fieldProps }: ProviderFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function ProviderForm({ provider }: { provider: Provider | undefined }): ReactElement {
  const { system } = useServices();
  const { commit, isPending, errorMessage } = useCommit();
  const providers = useAppSelector(selectProviders);
  // A fixed id makes a second tap on Save update the same provider.
  const [id] = useState(() => provider?.id ?? system.createId());
  const [isFinished, setIsFinished] = useState(false);
  const { control, handleSubmit, formState } = useForm<ProviderInput>({
    resolver: createResolver((input) => validateProviderInput(input, providers, id)),
    defaultValues: {
      name: provider?.name ?? '',
      clinic: provider?.clinic ?? '',
      notes: provider?.notes ?? '',
    },
  });

  // Leaving in an effect lets `DiscardGuard` release the screen first.
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  async function saveInput(input: ProviderInput): Promise<void> {
    if (await commit(saveProvider(id, input))) setIsFinished(true);
  }

  return (
    <Screen
      hasTextFields
      header={<StackHeader title={provider ? 'Edit provider' : 'New provider'} />}
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button label="Save" isBusy={isPending} onPress={handleSubmit(saveInput)} />
        </>
      }
    >
      <ProviderField
        control={control}
        name="name"
        label="Name"
        placeholder="Your injector or clinic"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!provider}
      />
      <ProviderField
        control={control}
        name="clinic"
        label="Clinic"
        placeholder="Optional"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ProviderField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Optional"
        multiline
      />
      {provider && <DeleteProviderRow provider={provider} onDeleted={() => setIsFinished(true)} />}
      <DiscardGuard hasChanges={formState.isDirty && !isFinished} />
    </Screen>
  );
}
