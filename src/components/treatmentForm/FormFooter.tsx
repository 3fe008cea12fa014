import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldFrame';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { formatDraftTotals } from '@/engine/draft/draftTotals';
import { useAppSelector } from '@/state/hooks';
import { selectLocale, selectProducts } from '@/state/selectors';

import { useDraftForm } from './DraftForm';

const MAX_LARGE_PRICE_LENGTH = 7;

function Totals(): ReactElement {
  const { control } = useDraftForm();
  const products = useAppSelector(selectProducts);
  const locale = useAppSelector(selectLocale);
  const { priceText, doseText } = useWatch({
    control,
    compute: (draft) => formatDraftTotals(draft, products, locale),
  });
  return (
    <Column fill accessible role="status" aria-label={`Total ${priceText}. ${doseText}`}>
      <Text variant={priceText.length > MAX_LARGE_PRICE_LENGTH ? 'section' : 'subtitle'}>
        {priceText}
      </Text>
      <Text variant="caption" tone="subtle" numberOfLines={2}>
        {doseText || 'Total so far'}
      </Text>
    </Column>
  );
}

interface FormFooterProps {
  isSaving: boolean;
  errorMessage: string | null;
  onSave(): void;
}

export function FormFooter({ isSaving, errorMessage, onSave }: FormFooterProps): ReactElement {
  return (
    <>
      <FieldError message={errorMessage} />
      <Row gap="md">
        <Totals />
        <Button
          label={errorMessage ? 'Try again' : 'Save'}
          isBusy={isSaving}
          onPress={onSave}
          style={styles.save}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ save: { minWidth: '36%' } });
