import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/constants/theme';
import { FREE_TREATMENT_LIMIT } from '@/engine/access';
import { useAppSelector } from '@/state/hooks';
import { selectTreatmentCount } from '@/state/selectors';

import { BenefitList } from './BenefitList';

function describeUsage(treatmentCount: number): string {
  return treatmentCount > FREE_TREATMENT_LIMIT
    ? `All ${treatmentCount} of your treatments are still here to view, edit or delete. Logging another needs Premium.`
    : `${treatmentCount} of ${FREE_TREATMENT_LIMIT} free treatments used`;
}

export function FreePlanStatus(): ReactElement {
  const colors = useColors();
  const treatmentCount = useAppSelector(selectTreatmentCount);
  const usedRatio = Math.min(1, treatmentCount / FREE_TREATMENT_LIMIT);
  return (
    <Card>
      <Column gap="lg">
        <Column gap="sm">
          <Text role="heading" variant="subtitle">
            Free plan
          </Text>
          <ProgressBar ratio={usedRatio} color={colors.chartFill} height={6} />
          <Text variant="caption" tone="subtle">
            {describeUsage(treatmentCount)}
          </Text>
        </Column>
        <Divider />
        <Text variant="overline" tone="accent">
          With Premium
        </Text>
        <BenefitList />
        <Button label="See Premium" onPress={() => router.navigate('/paywall')} />
      </Column>
    </Card>
  );
}
