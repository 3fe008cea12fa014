import { useState, type ReactElement } from 'react';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';

import type { DatePickerProps } from '@/services/datePicker';
import { useServices } from '@/services/ServicesContext';

import { Button } from './Button';
import { FieldButton } from './FieldButton';
import type { FieldProps } from './FieldFrame';
import { Sheet } from './Sheet';

interface DateFieldProps extends FieldProps, DatePickerProps {
  valueText: string;
  style?: StyleProp<ViewStyle>;
}

export function DateField({
  value,
  minDate,
  maxDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { datePicker } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickerProps = { value, minDate, maxDate, onChange };
  const closeSheet = (): void => setIsSheetOpen(false);

  function openPicker(): void {
    Keyboard.dismiss();
    if (datePicker.kind === 'dialog') datePicker.openDialog(pickerProps);
    else setIsSheetOpen(true);
  }

  return (
    <>
      <FieldButton icon="calendar-outline" onPress={openPicker} {...fieldProps} />
      {datePicker.kind === 'inline' && (
        <Sheet
          title={fieldProps.label}
          isOpen={isSheetOpen}
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <datePicker.Calendar {...pickerProps} />
        </Sheet>
      )}
    </>
  );
}
