import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useColors } from '@/constants/theme';
import { toCalendarDate, toLocalDate } from '@/engine/calendarDate';

import type { DatePicker, DatePickerProps } from '../datePicker';

interface NativePickerProps {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onValueChange(event: unknown, date: Date): void;
}

function toNativeProps({ value, minDate, maxDate, onChange }: DatePickerProps): NativePickerProps {
  return {
    value: toLocalDate(value),
    minimumDate: toLocalDate(minDate),
    maximumDate: toLocalDate(maxDate),
    onValueChange: (_event, date) => onChange(toCalendarDate(date)),
  };
}

function IosCalendar(props: DatePickerProps): ReactElement {
  const { accent } = useColors();
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      accentColor={accent}
      style={{ alignSelf: 'center' }}
      {...toNativeProps(props)}
    />
  );
}

export const deviceDatePicker = Platform.select<DatePicker>({
  ios: { kind: 'inline', Calendar: IosCalendar },
  default: {
    kind: 'dialog',
    openDialog: (props) => DateTimePickerAndroid.open({ mode: 'date', ...toNativeProps(props) }),
  },
});
