import { memo, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DateField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/FieldFrame';
import { Column, Row } from '@/components/ui/Stacks';
import { TextField } from '@/components/ui/TextField';
import { formatDateOrToday } from '@/engine/format';
import { useAppSelector } from '@/state/hooks';
import { selectLocale, selectToday } from '@/state/selectors';
import { MIN_VISIT_DATE } from '@/types/limits';
import type { CalendarDate } from '@/types/primitives';

import { useDraftForm } from './DraftForm';
import { ProviderField } from './ProviderField';
import { ScanButton, ScanResult } from './ScanControls';
import { StepSection } from './StepSection';
import { useReceiptScan } from './useReceiptScan';

function NotesField(): ReactElement {
  const { control } = useDraftForm();
  const { field, fieldState } = useController({ control, name: 'notes' });
  return (
    <TextField
      label="Notes"
      placeholder="Optional"
      multiline
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

interface VisitStepProps {
  maxDate: CalendarDate;
  canScan: boolean;
}

export const VisitStep = memo(function VisitStep({
  maxDate,
  canScan,
}: VisitStepProps): ReactElement {
  const { control } = useDraftForm();
  const locale = useAppSelector(selectLocale);
  const today = useAppSelector(selectToday);
  const { field: date, fieldState: dateState } = useController({ control, name: 'date' });
  const scannedDate = useWatch({ control, name: 'scanned.date' });
  const scan = useReceiptScan();

  return (
    <StepSection stepNumber={1} title="Visit" action={canScan && <ScanButton scan={scan} />}>
      <ScanResult status={scan.status} />
      <Column gap="sm">
        <Row wrap gap="sm" align="stretch">
          <DateField
            label="Date"
            value={date.value}
            valueText={formatDateOrToday(date.value, locale, today)}
            minDate={MIN_VISIT_DATE}
            maxDate={maxDate}
            hasError={dateState.invalid}
            isHighlighted={scannedDate === date.value}
            onChange={(value) => {
              date.onChange(value);
              date.onBlur();
            }}
            style={styles.date}
          />
          <ProviderField style={styles.provider} />
        </Row>
        <FieldError message={dateState.error?.message} />
        <NotesField />
      </Column>
    </StepSection>
  );
});

const styles = StyleSheet.create({
  date: { flexGrow: 1, minWidth: 130, maxWidth: '100%' },
  provider: { flexGrow: 2, maxWidth: '100%' },
});
