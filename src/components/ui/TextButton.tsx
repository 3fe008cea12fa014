import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tone';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  tone?: Tone;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  disabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  icon,
  tone = 'accent',
  accessibilityLabel = label,
  disabled,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      {icon && <Icon name={icon} size={17} tone={tone} />}
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    flexShrink: 1,
  },
});
