import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';

interface StepSectionProps {
  stepNumber: number;
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function StepSection({ stepNumber, ...sectionProps }: StepSectionProps): ReactElement {
  const styles = useStyles();
  const badge = (
    <View style={styles.badge}>
      <Text variant="captionStrong" tone="accent">
        {stepNumber}
      </Text>
    </View>
  );
  return <Section leading={badge} {...sectionProps} />;
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceSunken,
  },
}));
