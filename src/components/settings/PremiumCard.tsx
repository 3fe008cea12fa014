import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Mark } from '@/components/ui/Mark';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';
import { FREE_TREATMENT_LIMIT } from '@/engine/access';
import { useAppSelector } from '@/state/hooks';
import { selectAccess, selectTreatmentCount } from '@/state/selectors';

function formatFreeUsage(treatmentCount: number): string {
  return treatmentCount > FREE_TREATMENT_LIMIT
    ? 'Subscribe to log new treatments'
    : `${treatmentCount} of ${FREE_TREATMENT_LIMIT} free treatments used`;
}

export function PremiumCard(): ReactElement {
  const { isPremium } = useAppSelector(selectAccess);
  const treatmentCount = useAppSelector(selectTreatmentCount);
  return (
    <Card
      onPress={() => router.navigate(isPremium ? '/settings/subscription' : '/paywall')}
      style={useStyles().card}
    >
      <Mark size={40} isOnAccent />
      <Column fill>
        <Text variant="section" tone="onAccent">
          Evenfall Premium
        </Text>
        <Text variant="caption" tone="onAccent">
          {isPremium ? 'Active · everything is unlocked' : formatFreeUsage(treatmentCount)}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={16} tone="onAccent" />
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.accent,
  },
}));
