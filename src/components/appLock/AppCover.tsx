import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Mark } from '@/components/ui/Mark';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';

const MARK_SIZE = 88;

/** Opaque, and fills the app's root view. `children` take the space below the centred mark. */
export function AppCover({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.cover, { paddingBottom: insets.bottom + SPACING.md }]}>
      <Column fill />
      <Column gap="lg" align="center">
        <View style={styles.halo}>
          <View style={styles.disc}>
            <Mark size={MARK_SIZE} />
          </View>
        </View>
        <Text role="heading" variant="title">
          Evenfall
        </Text>
      </Column>
      <Column fill justify="space-between">
        {children}
      </Column>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  cover: {
    ...StyleSheet.absoluteFill,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    backgroundColor: colors.background,
  },
  halo: { padding: SPACING.xl, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  disc: { padding: SPACING.xl, borderRadius: RADII.pill, backgroundColor: colors.surface },
}));
