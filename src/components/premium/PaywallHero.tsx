import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Hero } from '@/components/ui/Hero';
import { Mark } from '@/components/ui/Mark';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { FREE_TREATMENT_LIMIT } from '@/engine/access';
import { useAppSelector } from '@/state/hooks';
import { selectAccess } from '@/state/selectors';

export function PaywallHero(): ReactElement {
  const { canCreateTreatment } = useAppSelector(selectAccess);
  return (
    <Hero>
      <Column align="center" style={styles.content}>
        <Mark size={60} />
        <Text role="heading" variant="title" align="center">
          Evenfall Premium
        </Text>
        <Text tone="subtle" align="center">
          {canCreateTreatment
            ? 'Keep your whole history'
            : `You’ve used your ${FREE_TREATMENT_LIMIT} free treatments`}
        </Text>
      </Column>
    </Hero>
  );
}

const styles = StyleSheet.create({
  // The mark's viewBox has empty space above the sun.
  content: { marginTop: -SPACING.md, paddingBottom: SPACING.gutter },
});
