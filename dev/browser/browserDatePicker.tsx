import type { ReactElement } from 'react';

import { useColors, useScheme } from '@/constants/theme';
import { TYPOGRAPHY } from '@/constants/typography';
import type { DatePicker, DatePickerProps } from '@/services/datePicker';

function DateInput({ value, minDate, maxDate, onChange }: DatePickerProps): ReactElement {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label="Choose a date"
      defaultValue={value}
      min={minDate}
      max={maxDate}
      onChange={(event) => event.target.value.length === 10 && onChange(event.target.value)}
      style={{
        colorScheme: useScheme(),
        padding: 16,
        borderRadius: 12,
        border: `1px solid ${colors.border}`,
        background: colors.surface,
        color: colors.text,
        font: `${TYPOGRAPHY.input.fontSize}px ${TYPOGRAPHY.input.fontFamily}`,
      }}
    />
  );
}

export const browserDatePicker: DatePicker = { kind: 'inline', Calendar: DateInput };
