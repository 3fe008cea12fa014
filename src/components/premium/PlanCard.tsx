import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';
import type { Offer } from '@/services/billing';

import { describePrice, describeTrial } from './offerText';

const RADIO_SIZE = 24;

interface PlanCardProps {
  offer: Offer;
  isSelected: boolean;
  disabled: boolean;
  onSelect(): void;
}

export function PlanCard({ offer, isSelected, disabled, onSelect }: PlanCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={`${offer.name}, ${describePrice(offer)}`}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onSelect()}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={RADIO_SIZE} />
      <Row fill wrap justify="space-between" style={styles.wrapping}>
        <Row wrap style={[styles.wrapping, styles.name]}>
          <Text variant="rowTitle">{offer.name}</Text>
          {offer.trialDays > 0 && <Badge tone="fresh" label={describeTrial(offer)} />}
        </Row>
        <Row wrap gap="xs" align="baseline" style={styles.price}>
          <Text variant="section">{offer.localizedPrice}</Text>
          <Text variant="caption" tone="subtle">
            / {offer.period}
          </Text>
        </Row>
      </Row>
    </Touchable>
  );
}

/** Has the height of a `PlanCard`, so that the layout stays still when the prices arrive. */
export function PlanCardSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={[styles.skeleton, styles.skeletonRadio]} />
      <Row fill justify="space-between">
        <View style={styles.skeleton} />
        <View style={styles.skeleton} />
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  wrapping: { flexShrink: 1, columnGap: SPACING.sm },
  // The badge wraps below the name before the price leaves its column.
  name: { flexGrow: 1, flexBasis: 96 },
  price: { flexShrink: 1 },
  skeleton: { width: 84, height: 14, borderRadius: RADII.pill, backgroundColor: colors.divider },
  skeletonRadio: { width: RADIO_SIZE, height: RADIO_SIZE },
}));
