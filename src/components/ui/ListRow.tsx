import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface RowText {
  title: string;
  subtitle?: string;
  icon?: IconName;
}

interface ListRowProps extends RowText {
  value?: string;
  /** Shown at the end of the row, before the chevron. */
  accessory?: ReactNode;
  onPress?(): void;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  accessory,
  onPress,
  isDestructive = false,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile name={icon} tone={isDestructive ? 'danger' : 'accent'} />}
      <Row fill wrap justify="space-between" style={styles.content}>
        <Column style={styles.text}>
          <Text tone={isDestructive ? 'danger' : 'default'}>{title}</Text>
          {subtitle !== undefined && (
            <Text variant="caption" tone="subtle">
              {subtitle}
            </Text>
          )}
        </Column>
        {value !== undefined && (
          <Text variant="caption" tone="subtle">
            {value}
          </Text>
        )}
        {accessory}
      </Row>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={16} tone="subtle" />
    </Touchable>
  );
}

interface SwitchRowProps extends RowText {
  isOn: boolean;
  onChange(isOn: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ isOn, onChange, disabled, ...text }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={text.title}
      accessibilityHint={text.subtitle}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...text} accessory={<Toggle isOn={isOn} />} />
    </Touchable>
  );
}

interface ChoiceRowProps extends Omit<RowText, 'icon'> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress(): void;
  accessory?: ReactNode;
}

export function ChoiceRow({
  role,
  title,
  isChecked,
  onPress,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={title}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.choice}
    >
      <Icon name={isChecked ? 'checkmark-circle' : 'ellipse-outline'} size={24} />
      <Column fill>
        <ListRow title={title} {...rowProps} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  content: { columnGap: SPACING.md, rowGap: SPACING.xs },
  // The value wraps below the title once the title would be narrower than its basis.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  choice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
