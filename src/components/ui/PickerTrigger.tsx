import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '@/constants/theme';

import { Button } from './Button';
import { Deferred } from './Deferred';
import type { Option } from './option';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export interface PickerProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

interface PickerTriggerProps<Value extends string> extends PickerProps<Value> {
  /** What the closed picker looks like. */
  children: ReactNode;
  /** Lets `children` fill a stretched trigger. Yoga would also stretch a content-sized one. */
  canStretch?: boolean;
}

export function getOptionLabel(options: readonly Option[], value: string): string {
  return options.find((option) => option.value === value)?.label ?? value;
}

function renderItems(options: readonly Option[]): ReactElement[] {
  return options.map((option) => <Picker.Item key={option.value} {...option} />);
}

function WheelPickerTrigger<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
  children,
}: PickerTriggerProps<Value>): ReactElement {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const [wheelValue, setWheelValue] = useState(value);
  const [isConfirmed, setIsConfirmed] = useState(false);

  function openWheel(): void {
    setWheelValue(value);
    setIsConfirmed(false);
    setIsOpen(true);
  }

  function confirmValue(): void {
    setIsConfirmed(true);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}, ${getOptionLabel(options, value)}`}
        onPress={openWheel}
        style={style}
      >
        {children}
      </Touchable>
      <Sheet
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onClosed={() => isConfirmed && wheelValue !== value && onChange(wheelValue)}
        footer={<Button label="Done" onPress={confirmValue} />}
      >
        <Picker
          accessibilityLabel={label}
          selectedValue={wheelValue}
          onValueChange={setWheelValue}
          itemStyle={{ color: colors.text }}
        >
          {renderItems(options)}
        </Picker>
      </Sheet>
    </>
  );
}

function DialogPickerTrigger<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
  canStretch = false,
  children,
}: PickerTriggerProps<Value>): ReactElement {
  return (
    <View style={style}>
      <View aria-hidden style={canStretch && styles.stretched}>
        {children}
      </View>
      <Deferred>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={(nextValue) => nextValue !== value && onChange(nextValue)}
          style={styles.overlay}
        >
          {renderItems(options)}
        </Picker>
      </Deferred>
    </View>
  );
}

/** Opens the platform's picker: a wheel in a sheet on iOS, the native dialog on Android. */
export const PickerTrigger = Platform.OS === 'ios' ? WheelPickerTrigger : DialogPickerTrigger;

const styles = StyleSheet.create({
  stretched: { flexGrow: 1 },
  // The native control receives the touch. TalkBack skips a view whose opacity is exactly 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.004 },
});
