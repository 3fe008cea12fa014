import type { ComponentType } from 'react';

import type { CalendarDate } from '@/types/primitives';

export interface DatePickerProps {
  value: CalendarDate;
  minDate: CalendarDate;
  maxDate: CalendarDate;
  onChange(date: CalendarDate): void;
}

/** Android shows its own dialog; iOS provides a calendar view that the app places in a sheet. */
export type DatePicker =
  | { kind: 'dialog'; openDialog(props: DatePickerProps): void }
  | { kind: 'inline'; Calendar: ComponentType<DatePickerProps> };
