import type { ReactElement } from 'react';

import { FieldValue } from './FieldButton';
import type { FieldProps } from './FieldFrame';
import { getOptionLabel, PickerTrigger, type PickerProps } from './PickerTrigger';

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  style,
  ...fieldProps
}: PickerProps<Value> & FieldProps): ReactElement {
  return (
    <PickerTrigger
      canStretch
      label={fieldProps.accessibilityLabel ?? fieldProps.label}
      options={options}
      value={value}
      onChange={onChange}
      style={style}
    >
      <FieldValue valueText={getOptionLabel(options, value)} {...fieldProps} />
    </PickerTrigger>
  );
}
