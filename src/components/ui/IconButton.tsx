import type { ReactElement } from 'react';

import { RADII } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `raised` is the round button of a header; `plain` sits inside a card. */
  variant?: 'raised' | 'plain';
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const isRaised = variant === 'raised';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isRaised && styles.raised]}
    >
      <Icon name={icon} tone={isRaised ? 'default' : 'subtle'} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  raised: { backgroundColor: colors.surface, boxShadow: `0 4px 14px ${colors.shadow}` },
}));
