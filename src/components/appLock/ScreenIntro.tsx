import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Hero } from '@/components/ui/Hero';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';

interface ScreenIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The hero of the App lock and Privacy screens. */
export function ScreenIntro({ icon, title, message }: ScreenIntroProps): ReactElement {
  const styles = useStyles();
  return (
    <Hero>
      <Column gap="sm" align="center" style={styles.content}>
        <View style={styles.disc}>
          <Icon name={icon} size={32} />
        </View>
        <Text role="heading" variant="subtitle" align="center">
          {title}
        </Text>
        <Text tone="subtle" align="center">
          {message}
        </Text>
      </Column>
    </Hero>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { paddingTop: SPACING.md, paddingBottom: SPACING.xl, paddingHorizontal: SPACING.sm },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
