import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Column } from './Stacks';
import { TitleAndMessage } from './TitleAndMessage';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The action buttons. */
  children?: ReactNode;
}

/** Fills the remaining height of its screen. Also serves locked and error states. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" align="center" justify="center" style={styles.container}>
      <View style={styles.halo}>
        <View style={styles.disc}>
          <Icon name={icon} size={32} />
        </View>
      </View>
      <TitleAndMessage title={title} message={message} />
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flexGrow: 1, paddingVertical: SPACING.xl, paddingHorizontal: SPACING.md },
  halo: {
    padding: SPACING.card,
    marginBottom: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  disc: { padding: SPACING.gutter, borderRadius: RADII.pill, backgroundColor: colors.surface },
  actions: { alignSelf: 'stretch', marginTop: SPACING.lg },
}));
