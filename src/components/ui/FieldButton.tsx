import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { FieldFrame, type FieldProps } from './FieldFrame';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FieldValueProps extends FieldProps {
  /** Null shows a placeholder. */
  valueText: string | null;
  icon?: IconName;
}

export function FieldValue({
  valueText,
  icon = 'chevron-down',
  ...frameProps
}: FieldValueProps): ReactElement {
  return (
    <FieldFrame icon={icon} {...frameProps}>
      <Text variant="input" tone={valueText === null ? 'subtle' : 'default'}>
        {valueText ?? 'Choose'}
      </Text>
    </FieldFrame>
  );
}

interface FieldButtonProps extends FieldValueProps {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A field whose value is chosen in a sheet or dialog. */
export function FieldButton({ onPress, style, ...props }: FieldButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`${props.accessibilityLabel ?? props.label}, ${props.valueText ?? 'not chosen'}`}
      onPress={() => onPress()}
      style={style}
    >
      <FieldValue {...props} />
    </Touchable>
  );
}
