import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';

import type { FieldProps } from '@/components/ui/FieldFrame';
import { TextField } from '@/components/ui/TextField';
import { normalizePriceText } from '@/engine/draft/draft';

import { useDraftForm, useNumberFormat } from './DraftForm';

interface PriceFieldProps extends FieldProps {
  name: 'totalText' | `rateTexts.${string}` | `rows.${number}.priceText`;
  scannedText?: string;
  /** Set by a row, which lists the messages of its narrow fields below them. */
  isErrorHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PriceField({
  name,
  scannedText,
  isErrorHidden = false,
  ...fieldProps
}: PriceFieldProps): ReactElement {
  const { control } = useDraftForm();
  const format = useNumberFormat();
  const { field, fieldState } = useController({ control, name });
  // A rate has no value until it is first typed.
  const text = field.value ?? '';
  return (
    <TextField
      {...fieldProps}
      inputMode="decimal"
      selectTextOnFocus
      value={text}
      isHighlighted={text === scannedText}
      hasError={fieldState.invalid}
      error={isErrorHidden ? null : fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={() => {
        field.onChange(normalizePriceText(text, format));
        if (text !== '') field.onBlur();
      }}
    />
  );
}
