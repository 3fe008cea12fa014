import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { CATEGORIES } from '@/data/categories';
import { normalizeAmountText } from '@/engine/draft/draft';
import { UNIT_LABELS } from '@/engine/totals';

import { useDraftForm, useNumberFormat } from './DraftForm';
import type { RowFieldProps } from './rowFieldProps';
import { useDraftProduct } from './useDraftProducts';

export function AmountFields({ index, row, title }: RowFieldProps): ReactElement {
  const { control } = useDraftForm();
  const { locale } = useNumberFormat();
  const product = useDraftProduct(row.productId);
  const { field: amount, fieldState } = useController({
    control,
    name: `rows.${index}.amountText`,
  });
  const { field: unit } = useController({ control, name: `rows.${index}.unitType` });
  const unitTypes = product ? CATEGORIES[product.category].unitTypes : [];

  return (
    <>
      <TextField
        isOnCard
        label={row.unitType === 'units' ? 'Units' : 'Amount'}
        accessibilityLabel={`${title} amount`}
        inputMode="decimal"
        selectTextOnFocus
        readOnly={row.isAmountUnknown}
        placeholder={row.isAmountUnknown ? '—' : undefined}
        value={row.isAmountUnknown ? '' : amount.value}
        hasError={fieldState.invalid}
        isHighlighted={amount.value === row.scanned.amountText}
        onChangeText={amount.onChange}
        onBlur={() => {
          amount.onChange(normalizeAmountText(amount.value, locale));
          if (amount.value !== '') amount.onBlur();
        }}
        style={styles.amount}
      />
      {unitTypes.length > 1 && !row.isAmountUnknown && (
        <SelectField
          isOnCard
          label="Unit"
          accessibilityLabel={`${title} unit`}
          options={unitTypes.map((value) => ({ value, label: UNIT_LABELS[value].plural }))}
          value={unit.value}
          onChange={unit.onChange}
          style={styles.unit}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 1, flexBasis: 78 },
  unit: { flexGrow: 1 },
});
