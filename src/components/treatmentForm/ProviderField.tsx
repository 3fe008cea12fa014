import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { chooseProviderByName } from '@/engine/draft/providerChoice';
import { listProviderOptions, UNSPECIFIED_PROVIDER_ID } from '@/engine/providerOptions';
import { getProviderNameError } from '@/engine/providers';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/state/hooks';
import { selectProviders } from '@/state/selectors';

import { useDraftForm } from './DraftForm';

const ADD_OPTION = { value: 'add', label: 'Add a provider…' };

export function ProviderField({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { control, updateDraft } = useDraftForm();
  const { createId } = useServices().system;
  const providers = useAppSelector(selectProviders);
  const [providerId, newProviders, scannedProviderId] = useWatch({
    control,
    name: ['providerId', 'newProviders', 'scanned.providerId'],
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [name, setName] = useState('');
  const [nameError, setNameError] = useState<string | null>(null);

  function chooseOption(value: string): void {
    if (value === ADD_OPTION.value) setIsSheetOpen(true);
    else updateDraft(() => ({ providerId: value === UNSPECIFIED_PROVIDER_ID ? null : value }));
  }

  function addProvider(): void {
    const error = getProviderNameError(name);
    setNameError(error);
    if (error) return;
    updateDraft((draft) => chooseProviderByName(draft, name, { providers, createId }));
    setIsSheetOpen(false);
    setName('');
  }

  return (
    <>
      <SelectField
        label="Provider"
        options={[...listProviderOptions([...providers, ...newProviders]), ADD_OPTION]}
        value={providerId ?? UNSPECIFIED_PROVIDER_ID}
        isHighlighted={scannedProviderId === providerId}
        onChange={chooseOption}
        style={style}
      />
      <Sheet
        title="New provider"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label="Add provider" onPress={addProvider} />}
      >
        <TextField
          label="Name"
          placeholder="Injector or clinic"
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          value={name}
          onChangeText={setName}
          onSubmitEditing={addProvider}
          error={nameError}
        />
      </Sheet>
    </>
  );
}
